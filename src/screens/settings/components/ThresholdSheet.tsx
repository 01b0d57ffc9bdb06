import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {LowStockField} from '../../../components/LowStockField';
import {useShowToast} from '../../../context/ToastContext';
import {useFormAction} from '../../../hooks/useFormAction';
import {lowStockFormSchema} from '../../../models/schemas/school';
import {updateLowStockDefault} from '../../../services/schoolService';

interface ThresholdSheetProps {
  threshold: number;
  onClose: () => void;
}

export function ThresholdSheet({threshold, onClose}: ThresholdSheetProps): ReactElement {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const form = useForm({
    resolver: zodResolver(lowStockFormSchema),
    defaultValues: {lowStockDefault: String(threshold)},
  });
  const save = useFormAction(form, async (context, input) => {
    await updateLowStockDefault(context, input);
    showToast(t('settings.saved'));
    onClose();
  });

  return (
    <ConfirmSheet
      title={t('setup.thresholdTitle')}
      message={t('setup.thresholdExplanation')}
      confirmLabel={t('common.save')}
      isPending={save.isPending}
      error={save.error}
      onConfirm={save.run}
      onCancel={onClose}>
      <LowStockField control={form.control} onSubmit={() => save.run()} />
    </ConfirmSheet>
  );
}
