import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppMark} from '../../../components/AppMark';
import {AppText} from '../../../components/AppText';
import {IconButton} from '../../../components/IconButton';
import {createStylesHook} from '../../../context/ThemeContext';
import {useLayout} from '../../../hooks/useLayout';
import {RADII, SPACING} from '../../../theme/metrics';
import {LanguageButton} from './LanguageButton';

/** How far the form card overlaps the hero. */
export const HERO_OVERLAP = 32;

const FULL_HERO_MIN_WINDOW_HEIGHT = 700;

export function WizardHero({onBack}: {onBack?: () => void}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const isFullSize = useLayout().height >= FULL_HERO_MIN_WINDOW_HEIGHT;
  const name = (
    <AppText role="heading" variant="headline" color="onFill">
      {t('common.appName')}
    </AppText>
  );

  return (
    <View style={styles.hero}>
      <View style={styles.toolbar}>
        {onBack && (
          <IconButton icon="arrow-back" label={t('common.back')} color="onFill" onPress={onBack} />
        )}
        <View style={[styles.toolbarTitle, !onBack && styles.indented]}>{!isFullSize && name}</View>
        <LanguageButton />
      </View>
      {isFullSize && (
        <View style={styles.brand}>
          <AppMark size={72} />
          {name}
          <AppText color="onFill" align="center">
            {t('setup.tagline')}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  hero: {
    backgroundColor: colors.header,
    borderBottomLeftRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
    paddingBottom: HERO_OVERLAP + SPACING.sm,
  },
  toolbar: {flexDirection: 'row', alignItems: 'center', padding: SPACING.xs},
  toolbarTitle: {flex: 1},
  indented: {paddingLeft: SPACING.md},
  brand: {
    alignItems: 'center',
    gap: SPACING.xs,
    marginTop: -SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    pointerEvents: 'none',
  },
}));
