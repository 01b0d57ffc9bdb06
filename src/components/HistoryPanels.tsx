import type {ComponentProps, ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLayout} from '../hooks/useLayout';
import {SPACING} from '../theme/metrics';
import {HistoryList} from './HistoryList';
import {ScrollBody} from './ScrollBody';

interface HistoryItem {
  id: number;
  createdAt: string;
}

type HistoryPanelsProps<Item extends HistoryItem> = Omit<
  ComponentProps<typeof HistoryList<Item>>,
  'header'
> & {children: ReactNode};

/** Shows `children` above a history on a phone, and beside it when there are two columns. */
export function HistoryPanels<Item extends HistoryItem>({
  children,
  ...listProps
}: HistoryPanelsProps<Item>): ReactElement {
  const {hasTwoColumns} = useLayout();
  if (!hasTwoColumns) {
    return <HistoryList header={children} {...listProps} />;
  }
  return (
    <View style={styles.row}>
      <View style={styles.panel}>
        <ScrollBody>{children}</ScrollBody>
      </View>
      <View style={[styles.panel, styles.historyPanel]}>
        <HistoryList {...listProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flex: 1, flexDirection: 'row'},
  panel: {flex: 1},
  // Both panels have the page padding, which would double the gap between them.
  historyPanel: {marginLeft: -SPACING.lg},
});
