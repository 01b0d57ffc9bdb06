import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AmountBanner} from '../../../components/AmountBanner';
import {Banner} from '../../../components/Banner';
import {ErrorBanner} from '../../../components/ErrorBanner';
import {InsufficientCashError} from '../../../models/errors';
import {calculateChange, findCashPaymentError} from '../../../services/paymentRules';

interface ChangeBannerProps {
  total: number;
  /** Null when the typed text is not an amount. */
  tendered: number | null;
}

/** The change, the shortfall, or why `tendered` is refused. */
export function ChangeBanner({total, tendered}: ChangeBannerProps): ReactElement {
  const {t} = useTranslation();
  if (tendered === null) {
    return <Banner tone="danger" message={t('validation.amountFormat')} />;
  }
  const error = findCashPaymentError(total, tendered);
  if (error instanceof InsufficientCashError) {
    const {shortfall} = error.details;
    return <AmountBanner tone="warning" label={t('payment.shortBy')} amount={shortfall} />;
  }
  return error ? (
    <ErrorBanner error={error} />
  ) : (
    <AmountBanner label={t('payment.change')} amount={calculateChange(total, tendered)} />
  );
}
