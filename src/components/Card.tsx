import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {createStylesHook} from '../context/ThemeContext';
import {RADII, SPACING} from '../theme/metrics';

export function Card({style, ...viewProps}: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createStylesHook(colors => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADII.card,
    padding: SPACING.lg,
    gap: SPACING.md,
  },
}));
