import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useBarSelection, type Bar} from '../hooks/useBarSelection';
import {SPACING} from '../theme/metrics';
import {AppText} from './AppText';
import {Badge} from './Badge';
import {BarChart} from './BarChart';
import {Card} from './Card';

interface BarChartCardProps {
  title: string;
  bars: readonly Bar[];
}

/** A chart beneath its title and the value of its selected bar. */
export function BarChartCard({title, bars}: BarChartCardProps): ReactElement {
  const selection = useBarSelection(bars);
  return (
    <Card>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="section">
          {title}
        </AppText>
        <Badge label={selection.description} />
      </View>
      <BarChart label={title} bars={bars} selection={selection} />
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});
