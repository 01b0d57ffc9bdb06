import {useState, type ReactElement} from 'react';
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
  // The value's box never shrinks, so the row does not rewrap and move the plot during a drag.
  const [valueWidth, setValueWidth] = useState(0);
  return (
    <Card>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="section">
          {title}
        </AppText>
        <View
          onLayout={event => setValueWidth(Math.floor(event.nativeEvent.layout.width))}
          style={[styles.value, {minWidth: valueWidth}]}>
          <Badge label={selection.description} />
        </View>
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
    gap: SPACING.xs,
  },
  value: {marginLeft: 'auto', alignItems: 'flex-end'},
});
