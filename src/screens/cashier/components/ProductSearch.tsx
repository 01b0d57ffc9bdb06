import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {SearchField} from '../../../components/SearchField';
import {usePlatform} from '../../../context/PlatformContext';
import {useShowToast} from '../../../context/ToastContext';
import {useCatalog} from '../../../hooks/useCatalog';
import {useRootNavigation} from '../../../navigation/useRootNavigation';
import {identifyTypedCode} from '../../../services/catalog';
import {useAddProduct} from '../useAddProduct';

/** Eight digits is the shortest retail barcode. Other text is a search, which Enter leaves alone. */
const BARCODE_SUFFIX_PATTERN = /\d{8}$/;

interface ProductSearchProps {
  text: string;
  onChangeText: (text: string) => void;
}

/** The search box. It also takes barcodes and cards from a scanner that types like a keyboard. */
export function ProductSearch({text, onChangeText}: ProductSearchProps): ReactElement {
  const {t} = useTranslation();
  const {haptics} = usePlatform();
  const navigation = useRootNavigation();
  const showToast = useShowToast();
  const addProduct = useAddProduct();
  const catalog = useCatalog().data;
  const inputRef = useRef<TextInput>(null);
  const previousTextRef = useRef('');
  const hasReceivedCodeRef = useRef(false);

  // Such a scanner needs the focus back. Without one, focusing would only open the keyboard.
  useFocusEffect(
    useCallback(() => {
      if (hasReceivedCodeRef.current) {
        hasReceivedCodeRef.current = false;
        inputRef.current?.focus();
      }
    }, []),
  );

  function submitText(submittedText: string): void {
    const code = catalog && identifyTypedCode(catalog, submittedText, previousTextRef.current);
    previousTextRef.current = submittedText;
    if (code === undefined) {
      return;
    }
    if (code.kind === 'unknown') {
      if (BARCODE_SUFFIX_PATTERN.test(submittedText)) {
        haptics.triggerFeedback('warning');
        showToast(t('errors.notFound.product'), 'danger');
      }
      return;
    }
    hasReceivedCodeRef.current = true;
    onChangeText('');
    if (code.kind === 'card') {
      navigation.navigate('BalancePayment', {cardPayload: code.payload});
      return;
    }
    const refusal = addProduct(code.product);
    if (refusal === null) {
      haptics.triggerFeedback('success');
    } else {
      showToast(refusal, 'warning');
    }
  }

  return (
    <SearchField
      ref={inputRef}
      placeholder={t('cashier.search')}
      value={text}
      onChangeText={onChangeText}
      submitBehavior="submit"
      // `text` can lag behind a scanner's keystrokes.
      onSubmitEditing={event => submitText(event.nativeEvent.text)}
      scanButton={{
        icon: 'barcode-outline',
        label: t('cashier.scan'),
        onPress: () => navigation.navigate('BarcodeScanner'),
      }}
    />
  );
}
