import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useController, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {ChipRow} from '../../components/ChipRow';
import {FormField} from '../../components/FormField';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useFormAction} from '../../hooks/useFormAction';
import {useFormatter} from '../../hooks/useFormatter';
import {adjustmentFormSchema, type AdjustmentFormValues} from '../../models/schemas/balance';
import type {RootScreenProps} from '../../navigation/routes';
import {adjustBalance} from '../../services/balanceService';
import {findDebitError} from '../../services/paymentRules';
import {AmountField} from './components/AmountField';
import {BalanceEntryFlow, type BalanceFormProps} from './components/BalanceEntryFlow';
import {BalanceFormLayout} from './components/BalanceFormLayout';

const EMPTY_VALUES: AdjustmentFormValues = {direction: 'add', amount: '', note: ''};

function AdjustmentForm({student, onRecorded}: BalanceFormProps): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  const form = useForm({
    resolver: zodResolver(adjustmentFormSchema),
    defaultValues: EMPTY_VALUES,
  });
  const {control, setFocus, setValue} = form;
  const {field: directionField} = useController({control, name: 'direction'});
  const [amountText, note] = useWatch({control, name: ['amount', 'note']});
  const save = useFormAction(form, async (context, adjustment) =>
    onRecorded(await adjustBalance(context, {...adjustment, studentId: student.id})),
  );

  const {balance} = student;
  const isSubtraction = directionField.value === 'subtract';
  const {data: magnitude = 0} = adjustmentFormSchema.in.shape.amount.safeParse(amountText);
  const amount = isSubtraction ? -magnitude : magnitude;
  const exceedsBalance = findDebitError(balance, -amount) !== null;

  return (
    <BalanceFormLayout
      kind="adjustment"
      student={student}
      amount={magnitude === 0 || exceedsBalance ? null : amount}
      save={save}
      hasChanges={Boolean(amountText || note)}>
      <Card>
        <SegmentedControl
          options={[
            {value: 'add', label: t('balance.adjustment.add'), icon: 'add'},
            {value: 'subtract', label: t('balance.adjustment.subtract'), icon: 'remove'},
          ]}
          value={directionField.value}
          onChange={directionField.onChange}
        />
        <FormField
          control={control}
          name="amount"
          component={AmountField}
          label={t('balance.amount')}
          error={exceedsBalance ? t('balance.adjustment.exceedsBalance', {balance}) : undefined}
          onNext={() => setFocus('note')}
        />
        {isSubtraction && balance > 0 && (
          <ChipRow>
            <Chip
              label={t('balance.adjustment.wholeBalance')}
              isSelected={magnitude === balance}
              onPress={() => setValue('amount', formatNumber(balance), {shouldValidate: true})}
            />
          </ChipRow>
        )}
        <FormField
          control={control}
          name="note"
          label={t('balance.adjustment.reason')}
          placeholder={t('balance.adjustment.reasonPlaceholder')}
        />
      </Card>
    </BalanceFormLayout>
  );
}

export function BalanceAdjustmentScreen({
  route,
}: RootScreenProps<'BalanceAdjustment'>): ReactElement {
  const {studentId} = route.params;
  return <BalanceEntryFlow kind="adjustment" studentId={studentId} form={AdjustmentForm} />;
}
