import {useState, type ReactElement, type SetStateAction} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {DelayedButton} from '../../components/DelayedButton';
import {ErrorBanner} from '../../components/ErrorBanner';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useCheckout} from '../../hooks/useCheckout';
import {useLayout} from '../../hooks/useLayout';
import {findCashPaymentError} from '../../services/paymentRules';
import {SPACING} from '../../theme/metrics';
import {AmountsCard} from './components/AmountsCard';
import {ChangeBanner} from './components/ChangeBanner';
import {Keypad} from './components/Keypad';
import {QuickAmounts} from './components/QuickAmounts';
import {applyKeypadKey, createTextEntry, type TenderedEntry} from './tenderedEntry';

/** Below this height, the keypad has three rows instead of four. */
const MIN_FULL_KEYPAD_HEIGHT = 740;

export function CashPaymentScreen(): ReactElement {
  const {t} = useTranslation();
  const {height, isPhoneLandscape} = useLayout();
  const {total, unitCount, confirmPayment, isPending, error, clearError} = useCheckout();
  const [entry, setEntry] = useState<TenderedEntry>({source: 'exact', amount: total});
  const tendered = entry.amount;
  const canConfirm = tendered !== null && findCashPaymentError(total, tendered) === null;
  const isCompact = height < MIN_FULL_KEYPAD_HEIGHT;

  function changeEntry(newEntry: SetStateAction<TenderedEntry>): void {
    if (!isPending) {
      clearError();
      setEntry(newEntry);
    }
  }

  const amounts = (
    <>
      <AmountsCard
        total={total}
        unitCount={unitCount}
        entry={entry}
        isCompact={isCompact}
        onChangeText={text => changeEntry(createTextEntry(text))}
      />
      {error ? <ErrorBanner error={error} /> : <ChangeBanner total={total} tendered={tendered} />}
    </>
  );
  const quickAmounts = (
    <QuickAmounts
      total={total}
      entry={entry}
      isVertical={isPhoneLandscape}
      onSelect={changeEntry}
    />
  );
  const keypad = (
    <Keypad
      hasThreeRows={isCompact && !isPhoneLandscape}
      onPressKey={key => changeEntry(currentEntry => applyKeypadKey(currentEntry, key))}
    />
  );
  const confirmButton = (
    <DelayedButton
      label={t('payment.confirm')}
      icon="checkmark-circle"
      variant="cash"
      isDisabled={!canConfirm}
      isLoading={isPending}
      onPress={() => canConfirm && confirmPayment({method: 'cash', tendered})}
    />
  );
  const header = <ScreenHeader title={t('payment.cashTitle')} />;

  if (isPhoneLandscape) {
    return (
      <Screen header={header} contentWidth="wide">
        <View style={styles.columns}>
          <View style={styles.amountsColumn}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.stack}>
              {amounts}
            </ScrollView>
            {confirmButton}
          </View>
          <View style={styles.keysColumn}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.keys}>
              {quickAmounts}
              <View style={styles.keypadColumn}>{keypad}</View>
            </ScrollView>
          </View>
        </View>
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={confirmButton}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, isCompact && styles.compactContent]}>
        {amounts}
        {quickAmounts}
        {keypad}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center', padding: SPACING.lg, gap: SPACING.md},
  compactContent: {paddingVertical: SPACING.sm, gap: SPACING.sm},
  columns: {
    flex: 1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    gap: SPACING.md,
  },
  amountsColumn: {flex: 4, gap: SPACING.sm},
  keysColumn: {flex: 5},
  keypadColumn: {flex: 1},
  stack: {gap: SPACING.sm},
  keys: {flexGrow: 1, flexDirection: 'row', gap: SPACING.md},
});
