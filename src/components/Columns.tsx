import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLayout} from '../hooks/useLayout';
import {SPACING} from '../theme/metrics';

interface ColumnsProps {
  first: ReactNode;
  second: ReactNode;
}

/** Side by side on a tablet or in landscape, and stacked on a phone. */
export function Columns({first, second}: ColumnsProps): ReactElement {
  const {hasTwoColumns} = useLayout();
  const columnStyle = [styles.stack, hasTwoColumns && styles.column];
  return (
    <View style={[styles.stack, hasTwoColumns && styles.row]}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {gap: SPACING.md},
  row: {flexDirection: 'row', gap: SPACING.lg},
  column: {flex: 1},
});
