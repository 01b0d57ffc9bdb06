import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {FIXED_COLORS} from '../theme/colors';
import {RADII} from '../theme/metrics';
import {IconSquare} from './IconSquare';

interface SchoolLogoProps {
  /** From `useImageUri`. */
  uri: string | null;
  size?: number;
}

/** Logos are drawn for paper, so the ground is white in both themes. */
export function SchoolLogo({uri, size = 44}: SchoolLogoProps): ReactElement {
  if (uri === null) {
    return <IconSquare icon="school-outline" size={size} />;
  }
  return (
    <View aria-hidden style={[styles.frame, {width: size, height: size}]}>
      <Image source={{uri}} resizeMode="contain" style={styles.image} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {borderRadius: RADII.iconSquare, padding: 5, backgroundColor: FIXED_COLORS.paper},
  image: {flex: 1},
});
