import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {AppPressable} from '../../../components/AppPressable';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {IconSquare} from '../../../components/IconSquare';
import {useLayout} from '../../../hooks/useLayout';
import {ADMIN_AREAS} from '../../../navigation/adminAreas';
import {useRootNavigation} from '../../../navigation/useRootNavigation';
import {SPACING} from '../../../theme/metrics';

/** Below this column width, at the default font size, a title would break inside a word. */
const FOUR_COLUMN_MIN_WIDTH = 340;

export function AreaGrid(): ReactElement {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const {width, fontScale} = useWindowDimensions();
  const columnWidth = useLayout().hasTwoColumns ? width / 2 : width;
  const hasFourColumns = columnWidth / fontScale >= FOUR_COLUMN_MIN_WIDTH;
  return (
    <Card style={styles.grid}>
      {ADMIN_AREAS.map(({key, route, icon, tone}) => (
        <AppPressable
          key={key}
          onPress={() => navigation.navigate(route)}
          style={[styles.area, {width: hasFourColumns ? '25%' : '33.3%'}]}>
          <IconSquare icon={icon} tone={tone} size={42} />
          <AppText variant="captionStrong" align="center">
            {t(`admin.areas.${key}.title`)}
          </AppText>
        </AppPressable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.xs, gap: 0},
  area: {alignItems: 'center', paddingVertical: SPACING.sm, gap: SPACING.xs},
});
