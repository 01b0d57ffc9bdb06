import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {HistoryRow, type HistoryRowIcon} from '../../../components/HistoryRow';
import {useFormatter} from '../../../hooks/useFormatter';
import type {LedgerEntry} from '../../../models/history';

const ICONS: Record<LedgerEntry['type'], HistoryRowIcon> = {
  topup: {icon: 'arrow-down', tone: 'success'},
  purchase: {icon: 'bag-handle-outline', tone: 'primary'},
  adjust: {icon: 'swap-vertical', tone: 'warning'},
};

export function LedgerRow({entry}: {entry: LedgerEntry}): ReactElement {
  const {t} = useTranslation();
  const {formatRupiah, formatSignedRupiah} = useFormatter();
  return (
    <HistoryRow
      {...ICONS[entry.type]}
      entry={entry}
      title={t(`students.detail.entryTypes.${entry.type}`)}
      value={formatSignedRupiah(entry.amount)}
      valueCaption={formatRupiah(entry.balanceAfter)}
      isIncrease={entry.amount > 0}
    />
  );
}
