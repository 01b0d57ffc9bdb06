import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {HistoryRow, type HistoryRowIcon} from '../../../components/HistoryRow';
import {useFormatter} from '../../../hooks/useFormatter';
import type {StockHistoryEntry} from '../../../models/history';

const ICONS: Record<StockHistoryEntry['direction'], HistoryRowIcon> = {
  in: {icon: 'arrow-down', tone: 'success'},
  out: {icon: 'arrow-up', tone: 'warning'},
  sale: {icon: 'bag-handle-outline', tone: 'primary'},
};

export function StockHistoryRow({entry}: {entry: StockHistoryEntry}): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  const isIncrease = entry.direction === 'in';
  return (
    <HistoryRow
      {...ICONS[entry.direction]}
      entry={entry}
      title={t(`stock.directions.${entry.direction}`)}
      value={`${isIncrease ? '+' : '−'}${formatNumber(entry.qty)}`}
      isIncrease={isIncrease}
    />
  );
}
