import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppPressable} from '../components/AppPressable';
import {AppText} from '../components/AppText';
import {Icon} from '../components/Icon';
import {SchoolLogo} from '../components/SchoolLogo';
import {createStylesHook} from '../context/ThemeContext';
import {useImageUri} from '../hooks/useImageUri';
import {useLayout} from '../hooks/useLayout';
import {useSchool} from '../hooks/useSchool';
import {SPACING} from '../theme/metrics';

const TABS = [
  {name: 'Dashboard', icon: 'home', labelKey: 'common.tabs.dashboard'},
  {name: 'Cashier', icon: 'cart', labelKey: 'common.tabs.cashier'},
  {name: 'History', icon: 'receipt', labelKey: 'common.tabs.history'},
  {name: 'Admin', icon: 'shield-checkmark', labelKey: 'common.tabs.admin'},
] as const;

function RailLogo(): ReactElement {
  const styles = useStyles();
  const uri = useImageUri(useSchool().data?.logoPath ?? null);
  return (
    <View style={styles.logo}>
      <SchoolLogo uri={uri} size={48} />
    </View>
  );
}

interface TabBarProps extends BottomTabBarProps {
  isRail: boolean;
}

export function TabBar({state, navigation, insets, isRail}: TabBarProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isTablet} = useLayout();
  const activeName = state.routeNames[state.index];

  const tabs = TABS.map(({name, icon, labelKey}) => {
    const isActive = name === activeName;
    const color = isActive ? 'primary' : 'neutral';
    return (
      <AppPressable
        key={name}
        role="tab"
        aria-label={t(labelKey)}
        aria-selected={isActive}
        onPress={() => navigation.navigate(name)}
        style={[styles.tab, !isRail && styles.barTab]}>
        <View style={[styles.pill, isActive && styles.activePill]}>
          <Icon name={isActive ? icon : `${icon}-outline`} size={22} color={color} />
        </View>
        <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={1.15}>
          {t(labelKey)}
        </AppText>
      </AppPressable>
    );
  });

  if (!isRail) {
    return (
      <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
        {tabs}
      </View>
    );
  }
  return (
    <View style={styles.rail}>
      <View style={[styles.statusBarGround, {height: insets.top}]} />
      <View style={[styles.railContent, {paddingLeft: insets.left}]}>
        {isTablet && <RailLogo />}
        <View role="tablist" style={styles.railTabs}>
          {tabs}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  rail: {backgroundColor: colors.card},
  // The status bar's icons are light on every screen.
  statusBarGround: {backgroundColor: colors.header},
  railContent: {flex: 1, borderRightWidth: 1, borderRightColor: colors.border},
  railTabs: {width: 88, paddingTop: SPACING.sm, gap: SPACING.xs},
  logo: {alignItems: 'center', paddingVertical: SPACING.md},
  tab: {alignItems: 'center', paddingVertical: SPACING.sm - 1, gap: 1},
  barTab: {flex: 1, maxWidth: 150},
  pill: {width: 56, height: 30, borderRadius: 15, alignItems: 'center', justifyContent: 'center'},
  activePill: {backgroundColor: colors.tones.primary.tint},
}));
