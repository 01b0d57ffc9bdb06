import type {ReactElement} from 'react';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {LowStockFormValues, LowStockInput} from '../models/schemas/school';
import {FormField} from './FormField';

interface LowStockFieldProps {
  control: Control<LowStockFormValues, unknown, LowStockInput>;
  onSubmit: () => void;
}

export function LowStockField({control, onSubmit}: LowStockFieldProps): ReactElement {
  const {t} = useTranslation();
  return (
    <FormField
      control={control}
      name="lowStockDefault"
      label={t('setup.threshold')}
      hint={t('setup.thresholdHint')}
      inputMode="numeric"
      selectTextOnFocus
      onSubmitEditing={onSubmit}
    />
  );
}
