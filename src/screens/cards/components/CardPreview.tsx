import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {ErrorBanner} from '../../../components/ErrorBanner';
import {createStylesHook} from '../../../context/ThemeContext';
import {CARD} from '../../../documents/cardLayout';
import {useDataQuery} from '../../../hooks/useDataQuery';
import {useLayout} from '../../../hooks/useLayout';
import {useSchool} from '../../../hooks/useSchool';
import type {Student} from '../../../models/entities';
import {createCardPayloads} from '../../../services/cardService';
import {FLOATING_SHADOW} from '../../../theme/colors';
import {RADII, SPACING} from '../../../theme/metrics';
import {CardFace} from './CardFace';

function usePreviewWidth(): number {
  const {width, height, isTablet, isPhoneLandscape} = useLayout();
  if (isTablet) {
    return Math.min(width / 2 - 3 * SPACING.lg - SPACING.sm, 440);
  }
  // On a phone the preview is limited by the height that the list and the button need.
  return isPhoneLandscape ? height * 0.51 : Math.min(height * 0.35, 300);
}

/** Memoized, because every keystroke and selection renders its parent. */
export const CardPreview = memo(function CardPreview({student}: {student: Student}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const width = usePreviewWidth();
  const {isPhoneLandscape} = useLayout();
  const {data: school, error: schoolError} = useSchool();
  const {data: [card] = [], error: cardError} = useDataQuery(
    ['cardPreview', student],
    context => createCardPayloads(context, [student]),
    {keepsPreviousData: true},
  );

  return (
    <View style={styles.preview}>
      <View style={[styles.frame, {width, height: (width * CARD.height) / CARD.width}]}>
        {school && card && <CardFace card={card} school={school} width={width} />}
      </View>
      {!isPhoneLandscape && (
        <AppText variant="caption" color="neutral" align="center">
          {t('cards.format')}
        </AppText>
      )}
      <ErrorBanner error={schoolError ?? cardError} />
    </View>
  );
});

const useStyles = createStylesHook(colors => ({
  preview: {gap: SPACING.md},
  frame: {
    alignSelf: 'center',
    borderRadius: RADII.iconSquare,
    overflow: 'hidden',
    backgroundColor: colors.border,
    boxShadow: FLOATING_SHADOW,
  },
}));
