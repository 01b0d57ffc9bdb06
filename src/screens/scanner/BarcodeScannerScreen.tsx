import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../components/AppButton';
import {QueryContent} from '../../components/QueryContent';
import {CodeScanner} from '../../components/scanner/CodeScanner';
import type {ScanFeedback} from '../../components/scanner/Viewfinder';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useCartSelector, useSaleCart} from '../../context/CartContext';
import {usePlatform} from '../../context/PlatformContext';
import {useCatalog} from '../../hooks/useCatalog';
import type {Product} from '../../models/entities';
import type {RootScreenProps} from '../../navigation/routes';
import {getCartQuantity} from '../../services/cart';
import {identifyCode, type Catalog} from '../../services/catalog';
import {CartSummary} from '../cashier/components/CartSummary';
import {useAddProduct} from '../cashier/useAddProduct';

const CODE_KINDS = ['barcode', 'qr'] as const;
const FEEDBACK_DURATION_MILLISECONDS = 3_000;

export function BarcodeScannerScreen({
  navigation,
}: RootScreenProps<'BarcodeScanner'>): ReactElement {
  const {t} = useTranslation();
  const {haptics} = usePlatform();
  const cart = useSaleCart();
  const hasLines = useCartSelector(state => state.lines.length > 0);
  const catalogQuery = useCatalog();
  const addProduct = useAddProduct();
  const [feedback, setFeedback] = useState<ScanFeedback>();

  useEffect(() => {
    const timer = setTimeout(() => setFeedback(undefined), FEEDBACK_DURATION_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [feedback]);

  function addScannedProduct(product: Product): void {
    const refusal = addProduct(product);
    if (refusal !== null) {
      setFeedback({tone: 'danger', title: product.name, message: refusal});
      return;
    }
    haptics.triggerFeedback('success');
    const qty = getCartQuantity(cart.getState().lines, product.id);
    setFeedback({
      tone: 'success',
      title: product.name,
      message: t('scanner.added', {qty, price: product.price}),
    });
  }

  function handleScan(catalog: Catalog, text: string): void {
    const code = identifyCode(catalog, text);
    if (code.kind === 'card') {
      navigation.navigate('BalancePayment', {cardPayload: code.payload});
    } else if (code.kind === 'product') {
      addScannedProduct(code.product);
    } else {
      haptics.triggerFeedback('warning');
      setFeedback({
        tone: 'danger',
        title: t('errors.notFound.product'),
        message: t('scanner.notFoundMessage'),
      });
    }
  }

  function returnToCart(): void {
    cart.openCart();
    navigation.goBack();
  }

  return (
    <Screen
      contentWidth="full"
      header={<ScreenHeader title={t('scanner.title')} />}
      footer={
        hasLines ? (
          <CartSummary onOpenCart={returnToCart} />
        ) : (
          <AppButton
            label={t('scanner.searchByName')}
            icon="search-outline"
            variant="tinted"
            onPress={navigation.goBack}
          />
        )
      }>
      <QueryContent query={catalogQuery}>
        {catalog => (
          <CodeScanner
            codeKinds={CODE_KINDS}
            hint={t('scanner.hint')}
            feedback={feedback}
            onScan={text => handleScan(catalog, text)}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
