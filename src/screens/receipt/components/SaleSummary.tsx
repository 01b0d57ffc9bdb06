import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DetailRow} from '../../../components/DetailRow';
import {RowGroup} from '../../../components/RowGroup';
import {useFormatter} from '../../../hooks/useFormatter';
import {useLayout} from '../../../hooks/useLayout';
import type {SaleDetail} from '../../../models/entities';

export function SaleSummary({sale}: {sale: SaleDetail}): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime, formatRupiah} = useFormatter();
  const {isPhoneLandscape} = useLayout();
  const {payment} = sale;
  return (
    <RowGroup>
      <DetailRow label={t('receipt.receiptNo')} value={sale.receiptNo} />
      {!isPhoneLandscape && (
        <DetailRow label={t('receipt.time')} value={formatDateTime(sale.createdAt)} />
      )}
      <DetailRow label={t('common.total')} value={formatRupiah(sale.total)} />
      {payment.method === 'cash' ? (
        <DetailRow label={t('receipt.tendered')} value={formatRupiah(payment.tendered)} />
      ) : (
        <DetailRow label={t('receipt.student')} value={payment.student.name} />
      )}
    </RowGroup>
  );
}
