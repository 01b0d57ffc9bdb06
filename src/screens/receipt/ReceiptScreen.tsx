import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppButton} from '../../components/AppButton';
import {DelayedButton} from '../../components/DelayedButton';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollBody} from '../../components/ScrollBody';
import {useLayout} from '../../hooks/useLayout';
import type {RootRoutes, RootScreenProps} from '../../navigation/routes';
import {FIXED_COLORS} from '../../theme/colors';
import {RADII, SPACING} from '../../theme/metrics';
import {PaymentOutcome} from './components/PaymentOutcome';
import {ReceiptPreview} from './components/ReceiptPreview';
import {SaleSummary} from './components/SaleSummary';
import {useReceiptPdf} from './useReceiptPdf';

function ReceiptHeader({sale, isReprint}: RootRoutes['Receipt']): ReactElement {
  const {t} = useTranslation();
  const {top} = useSafeAreaInsets();
  const {isTablet, isPhoneLandscape} = useLayout();
  if (isReprint || isTablet) {
    return <ScreenHeader title={t('receipt.title')} hasBackButton={isReprint} />;
  }
  if (isPhoneLandscape) {
    return <View style={[styles.statusBarGround, {height: top}]} />;
  }
  return (
    <PaymentOutcome
      payment={sale.payment}
      style={[styles.outcomeHeader, {paddingTop: top + SPACING.lg}]}
    />
  );
}

function SummaryColumn({sale, isReprint}: RootRoutes['Receipt']): ReactElement {
  const {isTablet} = useLayout();
  return (
    <ScrollBody>
      {!isReprint && <PaymentOutcome payment={sale.payment} style={styles.outcomeCard} />}
      {(isReprint || isTablet) && <SaleSummary sale={sale} />}
    </ScrollBody>
  );
}

export function ReceiptScreen({navigation, route}: RootScreenProps<'Receipt'>): ReactElement {
  const {sale, isReprint} = route.params;
  const {t} = useTranslation();
  const {hasTwoColumns, isPhoneLandscape} = useLayout();
  const {state, retry, share} = useReceiptPdf(sale);

  const actions = (
    <>
      <AppButton
        label={t('documents.printOrShare')}
        icon="print-outline"
        variant={isReprint ? 'primary' : 'tinted'}
        isLoading={share.isPending}
        onPress={share.run}
      />
      {!isReprint && (
        <DelayedButton
          label={t('receipt.newSale')}
          icon="add"
          onPress={() => navigation.popTo('Tabs', {screen: 'Cashier'})}
        />
      )}
    </>
  );

  // The preview keeps its position in the tree, so that a rotation does not unmount the viewer.
  return (
    <Screen
      header={<ReceiptHeader {...route.params} />}
      footer={!isPhoneLandscape && actions}
      contentWidth="wide">
      <View style={styles.columns}>
        {hasTwoColumns && (
          <View style={styles.column}>
            <SummaryColumn {...route.params} />
            {isPhoneLandscape && <View style={styles.actions}>{actions}</View>}
          </View>
        )}
        <View style={styles.column}>
          <ReceiptPreview state={state} onRetry={retry} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  statusBarGround: {backgroundColor: FIXED_COLORS.cashFill},
  outcomeHeader: {borderBottomLeftRadius: RADII.sheet, borderBottomRightRadius: RADII.sheet},
  outcomeCard: {flexGrow: 1, maxHeight: 320, borderRadius: RADII.card},
  columns: {flex: 1, flexDirection: 'row'},
  column: {flex: 1},
  actions: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg, gap: SPACING.sm},
});
