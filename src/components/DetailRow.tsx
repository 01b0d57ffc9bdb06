import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/metrics';
import {AppText, type TextColor} from './AppText';

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: TextColor;
}

/** A label and its value, for a `RowGroup`. */
export function DetailRow({label, value, valueColor}: DetailRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <AppText color="neutral" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="row" color={valueColor} align="right" isTabular style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: SPACING.md, flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  label: {flex: 1},
  value: {maxWidth: '68%'},
});
