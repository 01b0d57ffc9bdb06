import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLayout} from '../../../hooks/useLayout';
import {FIXED_COLORS, FLOATING_SHADOW} from '../../../theme/colors';
import {SPACING} from '../../../theme/metrics';

export function usePaperWidth(): number {
  return useLayout().isTablet ? 320 : 252;
}

interface ReceiptPaperProps {
  aspectRatio: number;
  children: ReactNode;
}

/** Shrinks to the available height; the viewer inside scrolls a longer receipt. */
export function ReceiptPaper({aspectRatio, children}: ReceiptPaperProps): ReactElement {
  const {t} = useTranslation();
  const width = usePaperWidth();
  return (
    <View style={styles.container}>
      <View
        accessible
        role="img"
        aria-label={t('receipt.preview')}
        style={[styles.paper, {width, height: width / aspectRatio}]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, alignItems: 'center', padding: SPACING.lg},
  paper: {
    flexShrink: 1,
    borderRadius: SPACING.xs,
    overflow: 'hidden',
    backgroundColor: FIXED_COLORS.paper,
    boxShadow: FLOATING_SHADOW,
  },
});
