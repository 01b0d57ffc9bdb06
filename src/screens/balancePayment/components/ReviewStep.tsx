import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import {ErrorBanner} from '../../../components/ErrorBanner';
import {QueryContent} from '../../../components/QueryContent';
import {Screen} from '../../../components/Screen';
import {ScrollBody} from '../../../components/ScrollBody';
import {usePlatform} from '../../../context/PlatformContext';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import type {Checkout} from '../../../hooks/useCheckout';
import {useLayout} from '../../../hooks/useLayout';
import {findBalancePaymentError} from '../../../services/paymentRules';
import {describeRefusal} from '../describeRefusal';
import {usePayingStudent, type Payer} from '../usePayingStudent';
import {ChargeSummary, ChargeSummarySkeleton} from './ChargeSummary';
import {ReviewActions} from './ReviewActions';

interface ReviewStepProps {
  header: ReactElement;
  payer: Payer;
  checkout: Checkout;
  onScanAgain: () => void;
}

export function ReviewStep({header, payer, checkout, onScanAgain}: ReviewStepProps): ReactElement {
  const {t} = useTranslation();
  const {haptics} = usePlatform();
  const {isPhoneLandscape} = useLayout();
  const query = usePayingStudent(payer, checkout.error);
  const student = query.isSuccess ? query.data : null;
  const cardRefusal = describeRefusal(t, query.error);
  const studentRefusal =
    student && describeRefusal(t, findBalancePaymentError(student, checkout.total));
  const isAccepted = student !== null && studentRefusal === null;

  useAnnouncement(cardRefusal?.title ?? student?.name);
  useEffect(() => {
    if (!query.isPending) {
      haptics.triggerFeedback(isAccepted ? 'success' : 'warning');
    }
  }, [query.isPending, isAccepted, haptics]);

  return (
    <Screen
      header={header}
      contentWidth={isPhoneLandscape ? 'wide' : 'form'}
      footer={
        !query.isPending && (
          <>
            {isAccepted && <ErrorBanner error={checkout.error} />}
            <ReviewActions
              student={student}
              isAccepted={isAccepted}
              checkout={checkout}
              onScanAgain={onScanAgain}
            />
          </>
        )
      }>
      {cardRefusal ? (
        <ScrollBody>
          <EmptyState icon="card-outline" tone="danger" {...cardRefusal} />
        </ScrollBody>
      ) : (
        <QueryContent query={query} skeleton={<ChargeSummarySkeleton />}>
          {loadedStudent => (
            <ChargeSummary student={loadedStudent} refusal={studentRefusal} checkout={checkout} />
          )}
        </QueryContent>
      )}
    </Screen>
  );
}
