import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AmountText} from '../../../components/AmountText';
import {AppButton} from '../../../components/AppButton';
import {AppText} from '../../../components/AppText';
import {CodeScanner} from '../../../components/scanner/CodeScanner';
import {Screen} from '../../../components/Screen';
import type {Checkout} from '../../../hooks/useCheckout';
import {useLayout} from '../../../hooks/useLayout';
import {SPACING} from '../../../theme/metrics';
import type {Payer} from '../usePayingStudent';
import {StudentNumberSheet} from './StudentNumberSheet';

const CODE_KINDS = ['qr'] as const;

interface CardScanStepProps {
  header: ReactElement;
  checkout: Checkout;
  onIdentify: (payer: Payer) => void;
}

export function CardScanStep({header, checkout, onIdentify}: CardScanStepProps): ReactElement {
  const {t} = useTranslation();
  const {isPhoneLandscape} = useLayout();
  const [isTypingNumber, setIsTypingNumber] = useState(false);
  const {total, unitCount} = checkout;
  const cellStyle = isPhoneLandscape && styles.inlineCell;

  return (
    <Screen
      contentWidth="full"
      header={header}
      footer={
        <View style={[styles.footer, isPhoneLandscape && styles.inlineFooter]}>
          {unitCount > 0 && (
            <View accessible style={[styles.totalRow, cellStyle]}>
              <AppText variant="label" color="neutral" style={styles.totalLabel}>
                {t('common.total')} · {t('common.itemCount', {count: unitCount})}
              </AppText>
              <AmountText amount={total} variant="headline" />
            </View>
          )}
          <AppButton
            label={t('payment.typeStudentNo')}
            icon="keypad-outline"
            variant="tinted"
            onPress={() => setIsTypingNumber(true)}
            style={cellStyle}
          />
        </View>
      }>
      <CodeScanner
        codeKinds={CODE_KINDS}
        hint={t('payment.scanHint')}
        onScan={cardPayload => !isTypingNumber && onIdentify({cardPayload})}
      />
      {isTypingNumber && (
        <StudentNumberSheet
          onFind={student => onIdentify({studentId: student.id})}
          onClose={() => setIsTypingNumber(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: {gap: SPACING.sm},
  inlineFooter: {flexDirection: 'row', gap: SPACING.lg},
  inlineCell: {flex: 1},
  totalRow: {flexDirection: 'row', alignItems: 'center'},
  totalLabel: {flex: 1},
});
