import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {FormField} from '../../components/FormField';
import {useFormAction} from '../../hooks/useFormAction';
import {useFormatter} from '../../hooks/useFormatter';
import {topUpFormSchema} from '../../models/schemas/balance';
import type {RootScreenProps} from '../../navigation/routes';
import {topUpBalance} from '../../services/balanceService';
import {SPACING} from '../../theme/metrics';
import {InactiveStudentBanner} from '../students/components/InactiveStudentBanner';
import {AmountField} from './components/AmountField';
import {BalanceEntryFlow, type BalanceFormProps} from './components/BalanceEntryFlow';
import {BalanceFormLayout} from './components/BalanceFormLayout';

const QUICK_AMOUNTS = [10_000, 20_000, 50_000, 100_000, 200_000, 500_000];

function TopUpForm({student, onRecorded}: BalanceFormProps): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  const form = useForm({
    resolver: zodResolver(topUpFormSchema),
    defaultValues: {amount: '', note: ''},
  });
  const {control, setFocus, setValue} = form;
  const [amountText, note] = useWatch({control, name: ['amount', 'note']});
  const {data: amount = null} = topUpFormSchema.shape.amount.safeParse(amountText);
  const save = useFormAction(form, async (context, topUp) =>
    onRecorded(await topUpBalance(context, {...topUp, studentId: student.id})),
  );

  return (
    <BalanceFormLayout
      kind="topUp"
      student={student}
      amount={student.active ? amount : null}
      save={save}
      hasChanges={Boolean(amountText || note)}
      isConfirmDisabled={!student.active}>
      <InactiveStudentBanner student={student} />
      {student.active && (
        <Card>
          <FormField
            control={control}
            name="amount"
            component={AmountField}
            label={t('balance.amount')}
            onNext={() => setFocus('note')}
          />
          <View role="radiogroup" style={styles.quickAmounts}>
            {QUICK_AMOUNTS.map(quickAmount => (
              <Chip
                key={quickAmount}
                label={t('common.quickAmount', {thousands: quickAmount / 1_000})}
                isSelected={quickAmount === amount}
                onPress={() =>
                  setValue('amount', formatNumber(quickAmount), {shouldValidate: true})
                }
                style={styles.quickAmount}
              />
            ))}
          </View>
          <FormField
            control={control}
            name="note"
            label={t('common.optionalNote')}
            placeholder={t('balance.topUp.notePlaceholder')}
          />
        </Card>
      )}
    </BalanceFormLayout>
  );
}

export function TopUpScreen({route}: RootScreenProps<'TopUp'>): ReactElement {
  return <BalanceEntryFlow kind="topUp" studentId={route.params.studentId} form={TopUpForm} />;
}

const styles = StyleSheet.create({
  quickAmounts: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  quickAmount: {flexBasis: '30%', flexGrow: 1, paddingHorizontal: SPACING.xs},
});
