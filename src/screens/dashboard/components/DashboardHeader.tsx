import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../../components/AppText';
import {SchoolLogo} from '../../../components/SchoolLogo';
import {createStylesHook} from '../../../context/ThemeContext';
import {useFormatter} from '../../../hooks/useFormatter';
import {useImageUri} from '../../../hooks/useImageUri';
import {useLayout} from '../../../hooks/useLayout';
import {useSchool} from '../../../hooks/useSchool';
import type {DashboardSummary} from '../../../models/reports';
import {CONTENT_WIDTHS, RADII, SPACING} from '../../../theme/metrics';
import {LockButton} from './LockButton';
import {TodaySales} from './TodaySales';

interface DashboardHeaderProps {
  today: string;
  /** Undefined until it has loaded. */
  summary: DashboardSummary | undefined;
}

export function DashboardHeader({today, summary}: DashboardHeaderProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {formatDay} = useFormatter();
  const {isPhoneLandscape, isTablet, isWide} = useLayout();
  const isLogoOnRail = isTablet && isWide;
  const school = useSchool().data;
  const logoUri = useImageUri(school?.logoPath ?? null);
  const todaySales = <TodaySales summary={summary} />;

  return (
    <View
      style={[
        styles.header,
        {paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right},
      ]}>
      <View style={[styles.content, isPhoneLandscape && styles.landscapeContent]}>
        <View style={styles.schoolRow}>
          {!isLogoOnRail && <SchoolLogo uri={logoUri} />}
          <View style={styles.cell}>
            <AppText role="heading" variant="row" color="onFill" numberOfLines={2}>
              {school?.name}
            </AppText>
            <AppText variant="caption" color="onFill">
              {formatDay(today, 'long')}
            </AppText>
          </View>
          {isPhoneLandscape && <View style={styles.inlineSales}>{todaySales}</View>}
          <LockButton />
        </View>
        {!isPhoneLandscape && todaySales}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  header: {
    backgroundColor: colors.header,
    borderBottomLeftRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
  },
  content: {
    width: '100%',
    maxWidth: CONTENT_WIDTHS.wide,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg,
    gap: SPACING.md,
  },
  landscapeContent: {paddingTop: SPACING.sm, paddingBottom: SPACING.sm},
  schoolRow: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  cell: {flex: 1},
  inlineSales: {flex: 1.4},
}));
