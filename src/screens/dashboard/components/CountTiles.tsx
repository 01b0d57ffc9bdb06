import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppPressable} from '../../../components/AppPressable';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import type {IconName} from '../../../components/Icon';
import {IconSquare} from '../../../components/IconSquare';
import {useFormatter} from '../../../hooks/useFormatter';
import type {DashboardSummary} from '../../../models/reports';
import {useRootNavigation} from '../../../navigation/useRootNavigation';
import type {Tone} from '../../../theme/colors';
import {SPACING} from '../../../theme/metrics';

interface CountTileProps {
  label: string;
  count: number;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

function CountTile({label, count, icon, tone, onPress}: CountTileProps): ReactElement {
  const countText = useFormatter().formatNumber(count);
  return (
    <AppPressable aria-label={`${label}: ${countText}`} onPress={onPress} style={styles.tile}>
      <Card style={styles.card}>
        <View style={styles.countRow}>
          <IconSquare icon={icon} tone={tone} size={28} />
          <AppText variant="title">{countText}</AppText>
        </View>
        <AppText variant="caption" color="neutral">
          {label}
        </AppText>
      </Card>
    </AppPressable>
  );
}

export function CountTiles({summary}: {summary: DashboardSummary}): ReactElement {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  return (
    <View style={styles.row}>
      <CountTile
        label={t('dashboard.tiles.transactions')}
        count={summary.saleCount}
        icon="receipt-outline"
        tone="primary"
        onPress={() => navigation.navigate('Tabs', {screen: 'History'})}
      />
      <CountTile
        label={t('dashboard.tiles.students')}
        count={summary.activeStudentCount}
        icon="people-outline"
        tone="success"
        onPress={() => navigation.navigate('Students')}
      />
      <CountTile
        label={t('dashboard.tiles.products')}
        count={summary.activeProductCount}
        icon="cube-outline"
        tone="warning"
        onPress={() => navigation.navigate('Products')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Tiles are as wide as their content, and wrap instead of cutting off a long count.
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  tile: {flexGrow: 1, minWidth: '28%'},
  card: {paddingVertical: SPACING.md, paddingLeft: 10, paddingRight: 6, gap: SPACING.xs},
  countRow: {flexDirection: 'row', alignItems: 'center', gap: 6},
});
