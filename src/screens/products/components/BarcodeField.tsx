import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FormField} from '../../../components/FormField';
import {IconButton} from '../../../components/IconButton';
import {ScannerModal} from '../../../components/scanner/ScannerModal';
import {usePlatform} from '../../../context/PlatformContext';
import type {ProductFormState} from '../useProductForm';

interface BarcodeFieldProps {
  form: ProductFormState;
  duplicateMessage: string | undefined;
  /** Called when a barcode is typed or scanned. */
  onEdit: () => void;
}

export function BarcodeField({form, duplicateMessage, onEdit}: BarcodeFieldProps): ReactElement {
  const {t} = useTranslation();
  const {haptics} = usePlatform();
  const {control, setFocus, setValue} = form;
  const [isScanning, setIsScanning] = useState(false);

  // Focusing scrolls the message into view.
  useEffect(() => {
    if (duplicateMessage !== undefined) {
      setFocus('barcode');
    }
  }, [duplicateMessage, setFocus]);

  function acceptBarcode(barcode: string): void {
    haptics.triggerFeedback('success');
    setValue('barcode', barcode, {shouldDirty: true, shouldValidate: true});
    setIsScanning(false);
    onEdit();
  }

  return (
    <>
      <FormField
        control={control}
        name="barcode"
        label={t('products.form.barcode')}
        error={duplicateMessage}
        autoCapitalize="none"
        keyboardType="numbers-and-punctuation"
        onChange={onEdit}
        onNext={() => setFocus('lowStockThreshold')}
        trailing={
          <IconButton
            icon="barcode-outline"
            label={t('products.scanBarcode')}
            color="primary"
            onPress={() => setIsScanning(true)}
          />
        }
      />
      {isScanning && (
        <ScannerModal
          title={t('products.scanBarcode')}
          hint={t('products.scanHint')}
          codeKinds={['barcode']}
          onScan={acceptBarcode}
          onClose={() => setIsScanning(false)}
        />
      )}
    </>
  );
}
