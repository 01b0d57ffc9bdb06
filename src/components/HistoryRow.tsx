import type {ComponentProps, ReactElement} from 'react';
import {useFormatter} from '../hooks/useFormatter';
import type {LedgerEntry} from '../models/history';
import {useRootNavigation} from '../navigation/useRootNavigation';
import {IconSquare} from './IconSquare';
import {ListRow} from './ListRow';

export type HistoryRowIcon = Pick<ComponentProps<typeof IconSquare>, 'icon' | 'tone'>;

interface HistoryRowProps extends HistoryRowIcon {
  entry: Pick<LedgerEntry, 'createdAt' | 'note' | 'receiptNo' | 'saleId'>;
  title: string;
  value: string;
  valueCaption?: string;
  isIncrease: boolean;
}

/** A ledger entry or a stock movement. One that belongs to a sale opens that transaction. */
export function HistoryRow({
  entry,
  icon,
  tone,
  isIncrease,
  ...rowProps
}: HistoryRowProps): ReactElement {
  const navigation = useRootNavigation();
  const {formatTime} = useFormatter();
  const {createdAt, note, receiptNo, saleId} = entry;
  return (
    <ListRow
      leading={<IconSquare icon={icon} tone={tone} />}
      subtitle={[formatTime(createdAt), receiptNo ?? note].filter(Boolean).join(' · ')}
      valueColor={isIncrease ? 'success' : 'text'}
      onPress={
        saleId === null ? undefined : () => navigation.navigate('TransactionDetail', {saleId})
      }
      {...rowProps}
    />
  );
}
