import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {createStylesHook} from '../context/ThemeContext';
import {RADII, SPACING} from '../theme/metrics';
import {Divider} from './Divider';

interface RowGroupCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's share of a `RowGroup` card, for virtualized lists, which render rows separately. */
export function RowGroupCell({isFirst, isLast, children}: RowGroupCellProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  cell: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    paddingHorizontal: SPACING.lg,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    paddingTop: SPACING.xs,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
    paddingBottom: SPACING.xs,
  },
}));
