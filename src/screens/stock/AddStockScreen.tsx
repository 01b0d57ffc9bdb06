import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../components/AppButton';
import {EmptyState} from '../../components/EmptyState';
import {ErrorBanner} from '../../components/ErrorBanner';
import {HistoryPanels} from '../../components/HistoryPanels';
import {QueryScreen} from '../../components/QueryScreen';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {UnsavedChangesGuard} from '../../components/UnsavedChangesGuard';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useProduct} from '../../hooks/useProduct';
import type {Product} from '../../models/entities';
import {InsufficientStockError} from '../../models/errors';
import type {RootScreenProps} from '../../navigation/routes';
import {useRootNavigation} from '../../navigation/useRootNavigation';
import {listStockMovements} from '../../services/stockService';
import {ProductRow} from '../products/components/ProductRow';
import {useLowStockDefault} from '../products/useLowStockDefault';
import {StockHistoryRow} from './components/StockHistoryRow';
import {StockMovementFields} from './components/StockMovementFields';
import {useStockMovementForm} from './useStockMovementForm';

function ProductStock({product}: {product: Product}): ReactElement {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const lowStockDefault = useLowStockDefault();
  const history = usePagedQuery(['stockMovements', product.id], ({db}, cursor: number | null) =>
    listStockMovements(db, product.id, cursor),
  );
  const {form, save} = useStockMovementForm(product, navigation.goBack);
  const {direction = 'in', qty, note} = useWatch({control: form.control});
  const isShownAtField = save.error instanceof InsufficientStockError;

  return (
    <Screen
      header={<ScreenHeader title={t('stock.title')} />}
      contentWidth="wide"
      footer={
        <>
          {!isShownAtField && <ErrorBanner error={save.error} />}
          <AppButton
            label={t(`stock.confirm.${direction}`)}
            icon="checkmark-circle"
            isLoading={save.isPending}
            onPress={save.run}
          />
        </>
      }>
      <HistoryPanels
        query={history}
        renderRow={entry => <StockHistoryRow entry={entry} />}
        emptyState={
          <EmptyState
            icon="swap-vertical"
            tone="neutral"
            title={t('stock.emptyTitle')}
            message={t('stock.emptyMessage')}
          />
        }>
        <RowGroup>
          <ProductRow product={product} lowStockDefault={lowStockDefault} />
        </RowGroup>
        <StockMovementFields product={product} form={form} />
      </HistoryPanels>
      <UnsavedChangesGuard hasChanges={Boolean(qty || note)} isSaving={save.isPending} />
    </Screen>
  );
}

export function AddStockScreen({route}: RootScreenProps<'AddStock'>): ReactElement {
  const {t} = useTranslation();
  const query = useProduct(route.params.productId);
  return (
    <QueryScreen title={t('stock.title')} query={query}>
      {product => <ProductStock product={product} />}
    </QueryScreen>
  );
}
