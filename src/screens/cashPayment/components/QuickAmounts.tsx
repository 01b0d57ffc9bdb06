import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {SPACING} from '../../../theme/metrics';
import type {TenderedEntry} from '../tenderedEntry';

/** The banknotes, in thousands of rupiah. */
type Choice = 'exact' | 2 | 5 | 10 | 20 | 50 | 100;

const HORIZONTAL_ROWS: Choice[][] = [
  ['exact', 2, 5],
  [10, 20, 50, 100],
];
const VERTICAL_ROWS: Choice[][] = [['exact'], [2, 5], [10, 20], [50, 100]];

interface QuickAmountsProps {
  total: number;
  entry: TenderedEntry;
  isVertical: boolean;
  onSelect: (entry: TenderedEntry) => void;
}

/** Each button sets the amount received; it does not add to it. */
export function QuickAmounts({
  total,
  entry,
  isVertical,
  onSelect,
}: QuickAmountsProps): ReactElement {
  const {t} = useTranslation();

  function renderChip(choice: Choice): ReactElement {
    const isExact = choice === 'exact';
    const source = isExact ? 'exact' : 'quick';
    const amount = isExact ? total : choice * 1_000;
    return (
      <View key={choice} style={[styles.cell, isExact && styles.doubleCell]}>
        <Chip
          label={isExact ? t('payment.exactAmount') : t('common.quickAmount', {thousands: choice})}
          isSelected={entry.source === source && entry.amount === amount}
          onPress={() => onSelect({source, amount})}
          style={styles.chip}
        />
      </View>
    );
  }

  return (
    <View role="radiogroup" style={[styles.grid, isVertical && styles.verticalGrid]}>
      {(isVertical ? VERTICAL_ROWS : HORIZONTAL_ROWS).map((row, index) => (
        <View key={index} style={styles.row}>
          {row.map(renderChip)}
        </View>
      ))}
    </View>
  );
}

const GAP = SPACING.xs + 2;

const styles = StyleSheet.create({
  grid: {gap: GAP},
  verticalGrid: {width: '40%'},
  row: {flexGrow: 1, flexDirection: 'row', gap: GAP},
  cell: {flex: 1},
  // Spans two cells and the gap between them.
  doubleCell: {flexGrow: 2, flexBasis: GAP},
  chip: {flexGrow: 1, paddingHorizontal: SPACING.xs},
});
