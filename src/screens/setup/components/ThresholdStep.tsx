import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {ErrorBanner} from '../../../components/ErrorBanner';
import {LowStockField} from '../../../components/LowStockField';
import type {Action} from '../../../hooks/useAction';
import {DEFAULT_LOW_STOCK_THRESHOLD} from '../../../models/limits';
import {lowStockFormSchema, type LowStockInput} from '../../../models/schemas/school';
import {WizardStep} from './WizardStep';

export function ThresholdStep({finish}: {finish: Action<[LowStockInput]>}): ReactElement {
  const {t} = useTranslation();
  const form = useForm({
    resolver: zodResolver(lowStockFormSchema),
    defaultValues: {lowStockDefault: String(DEFAULT_LOW_STOCK_THRESHOLD)},
  });
  const submit = (): void => void form.handleSubmit(input => finish.run(input))();
  return (
    <WizardStep
      stepNumber={3}
      title={t('setup.thresholdTitle')}
      onSubmit={submit}
      isSubmitting={finish.isPending}
      belowCard={<ErrorBanner error={finish.error} />}>
      <AppText color="neutral">{t('setup.thresholdExplanation')}</AppText>
      <LowStockField control={form.control} onSubmit={submit} />
    </WizardStep>
  );
}
