import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DetailRow} from '../../../components/DetailRow';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {SectionHeader} from '../../../components/SectionHeader';
import {StudentAvatar} from '../../../components/StudentAvatar';
import {useFormatter} from '../../../hooks/useFormatter';
import {describeStudent} from '../../../i18n/describeStudent';
import type {SaleDetail} from '../../../models/entities';

export function PaymentDetails({sale: {payment, total}}: {sale: SaleDetail}): ReactElement {
  const {t} = useTranslation();
  const {formatRupiah} = useFormatter();
  return (
    <>
      <SectionHeader title={t('history.detail.payment')} />
      {payment.method === 'cash' ? (
        <RowGroup>
          <DetailRow label={t('history.detail.tendered')} value={formatRupiah(payment.tendered)} />
          <DetailRow label={t('history.detail.change')} value={formatRupiah(payment.change)} />
        </RowGroup>
      ) : (
        <RowGroup>
          <ListRow
            title={payment.student.name}
            subtitle={describeStudent(t, payment.student)}
            leading={<StudentAvatar name={payment.student.name} />}
          />
          <DetailRow label={t('history.detail.charged')} value={formatRupiah(-total)} />
          <DetailRow
            label={t('history.detail.balanceAfter')}
            value={formatRupiah(payment.balanceAfter)}
          />
        </RowGroup>
      )}
    </>
  );
}
