import {Children, isValidElement, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLayout} from '../hooks/useLayout';
import {SPACING} from '../theme/metrics';

/** Stacks buttons on a phone. With more width they share a row, with the first on the right. */
export function ButtonGroup({children}: {children: ReactNode}): ReactElement {
  const {hasTwoColumns} = useLayout();
  const buttons = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.group, hasTwoColumns && styles.row]}>
      {buttons.map(button => (
        <View key={button.key} style={hasTwoColumns && styles.cell}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {gap: SPACING.sm},
  row: {flexDirection: 'row-reverse'},
  cell: {flex: 1},
});
