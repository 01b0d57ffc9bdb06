import type {ReactElement} from 'react';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {ErrorBanner} from '../../../components/ErrorBanner';
import {FormField} from '../../../components/FormField';
import {IconSquare} from '../../../components/IconSquare';
import {ImageField} from '../../../components/ImageField';
import {ListRow} from '../../../components/ListRow';
import {MoneyField} from '../../../components/MoneyField';
import {RowGroup} from '../../../components/RowGroup';
import {SaveButtons, type SaveIntent} from '../../../components/SaveButtons';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {ScrollBody} from '../../../components/ScrollBody';
import {SwitchRow} from '../../../components/SwitchRow';
import {UnsavedChangesGuard} from '../../../components/UnsavedChangesGuard';
import {useShowToast} from '../../../context/ToastContext';
import {useFormAction} from '../../../hooks/useFormAction';
import {useImageUri} from '../../../hooks/useImageUri';
import {useWriteAction} from '../../../hooks/useWriteAction';
import {getErrorMessage} from '../../../i18n/getErrorMessage';
import type {Product} from '../../../models/entities';
import {DuplicateBarcodeError} from '../../../models/errors';
import {PHOTO_IMAGE_REQUEST} from '../../../models/images';
import {useRootNavigation} from '../../../navigation/useRootNavigation';
import {
  createProduct,
  deleteOrDeactivateProduct,
  updateProduct,
} from '../../../services/productService';
import {BarcodeField} from './BarcodeField';
import {ProductRemoval} from './ProductRemoval';
import {useLowStockDefault} from '../useLowStockDefault';
import {useProductForm} from '../useProductForm';

interface ProductFormProps {
  /** Null creates a product. */
  product: Product | null;
  /** True while the form stays visible after its save. */
  isSaved?: boolean;
  onSaved: (product: Product, intent: SaveIntent) => void;
}

export function ProductForm({product, isSaved = false, onSaved}: ProductFormProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const showToast = useShowToast();
  const lowStockDefault = useLowStockDefault();
  const photoUri = useImageUri(product?.photoPath ?? null);
  const form = useProductForm(product);
  const {control, formState, setFocus} = form;

  const save = useFormAction(form, async (context, input, intent: SaveIntent) => {
    const savedProduct = product
      ? await updateProduct(context, product.id, input)
      : await createProduct(context, input);
    onSaved(savedProduct, intent);
  });
  const removal = useWriteAction(async (context, {id, name}: Product) => {
    const outcome = await deleteOrDeactivateProduct(context, id);
    showToast(t(`products.${outcome}`, {name}));
    navigation.goBack();
  });
  const isDuplicate = save.error instanceof DuplicateBarcodeError;

  return (
    <Screen
      header={
        <ScreenHeader title={t(product ? 'products.form.editTitle' : 'products.form.newTitle')} />
      }
      footer={
        <>
          {!isDuplicate && <ErrorBanner error={save.error} />}
          <SaveButtons canAddAnother={!product} isSaving={save.isPending} onSave={save.run} />
        </>
      }>
      <ScrollBody>
        <Card>
          <Controller
            control={control}
            name="photo"
            render={({field}) => (
              <ImageField
                value={field.value}
                onChange={field.onChange}
                storedUri={photoUri}
                request={PHOTO_IMAGE_REQUEST}
                addLabel={t('products.form.addPhoto')}
                changeLabel={t('products.form.changePhoto')}
                hint={t('products.form.photoHint')}
                resizeMode="cover"
              />
            )}
          />
          <FormField
            control={control}
            name="name"
            label={t('products.form.name')}
            autoFocus={!product}
            autoCapitalize="words"
            onNext={() => setFocus('price')}
          />
          <FormField
            control={control}
            name="price"
            component={MoneyField}
            label={t('products.form.price')}
            hint={product ? t('products.form.priceHint') : undefined}
            onNext={() => setFocus('barcode')}
          />
          <BarcodeField
            form={form}
            duplicateMessage={isDuplicate ? getErrorMessage(t, save.error) : undefined}
            onEdit={save.clearError}
          />
          <FormField
            control={control}
            name="lowStockThreshold"
            label={t('products.form.threshold')}
            hint={t('products.form.thresholdHint', {threshold: lowStockDefault})}
            inputMode="numeric"
          />
        </Card>
        <RowGroup>
          <Controller
            control={control}
            name="active"
            render={({field}) => (
              <SwitchRow
                title={t('common.active')}
                subtitle={t('products.form.activeHint')}
                isOn={field.value}
                onChange={field.onChange}
              />
            )}
          />
          {product && (
            <ListRow
              leading={<IconSquare icon="download-outline" />}
              title={t('products.form.stockTitle')}
              subtitle={t('common.inStock', {stock: product.stock})}
              hasChevron
              onPress={() => navigation.navigate('AddStock', {productId: product.id})}
            />
          )}
        </RowGroup>
        {product && <ProductRemoval product={product} removal={removal} />}
      </ScrollBody>
      <UnsavedChangesGuard
        hasChanges={formState.isDirty && !isSaved}
        isSaving={save.isPending || removal.isPending}
      />
    </Screen>
  );
}
