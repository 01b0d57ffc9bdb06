import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryScreen} from '../../components/QueryScreen';
import type {SaveIntent} from '../../components/SaveButtons';
import {useShowToast} from '../../context/ToastContext';
import {useProduct} from '../../hooks/useProduct';
import type {Product} from '../../models/entities';
import type {RootScreenProps} from '../../navigation/routes';
import {useRootNavigation} from '../../navigation/useRootNavigation';
import {FirstStockSheet} from '../stock/components/FirstStockSheet';
import {ProductForm} from './components/ProductForm';

function ProductCreation(): ReactElement {
  const navigation = useRootNavigation();
  const [formIndex, setFormIndex] = useState(0);
  const [created, setCreated] = useState<{product: Product; intent: SaveIntent} | null>(null);

  function finishProduct(intent: SaveIntent): void {
    if (intent === 'addAnother') {
      setCreated(null);
      setFormIndex(formIndex + 1);
    } else {
      navigation.goBack();
    }
  }

  return (
    <>
      <ProductForm
        key={formIndex}
        product={null}
        isSaved={created !== null}
        onSaved={(product, intent) => setCreated({product, intent})}
      />
      {created && (
        <FirstStockSheet product={created.product} onClose={() => finishProduct(created.intent)} />
      )}
    </>
  );
}

function ProductEditing({productId}: {productId: number}): ReactElement {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const showToast = useShowToast();
  const query = useProduct(productId);

  function finishProduct({name}: Product): void {
    showToast(t('products.form.saved', {name}));
    navigation.goBack();
  }

  return (
    <QueryScreen title={t('products.form.editTitle')} query={query}>
      {product => <ProductForm product={product} onSaved={finishProduct} />}
    </QueryScreen>
  );
}

export function ProductFormScreen({route}: RootScreenProps<'ProductForm'>): ReactElement {
  return route.params ? <ProductEditing productId={route.params.productId} /> : <ProductCreation />;
}
