import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {FIXED_COLORS} from '../theme/colors';
import {Icon} from './Icon';

export function AppMark({size}: {size: number}): ReactElement {
  return (
    <View style={[styles.mark, {width: size, height: size, borderRadius: size * 0.3}]}>
      <Icon name="wallet" size={size * 0.54} color="brand" />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {alignItems: 'center', justifyContent: 'center', backgroundColor: FIXED_COLORS.paper},
});
