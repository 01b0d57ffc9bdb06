import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../../components/AppButton';
import {AppModal} from '../../../components/AppModal';
import {IconSquare} from '../../../components/IconSquare';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {RowList} from '../../../components/RowList';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {useLayout} from '../../../hooks/useLayout';
import type {Product} from '../../../models/entities';
import {LowStockRow} from './LowStockRow';
import {SectionTitle} from './SectionTitle';

const PREVIEW_ROW_COUNTS = {phone: 5, tablet: 7};

interface LowStockProps {
  /** Lowest stock first. */
  products: Product[];
}

function NoLowStock(): ReactElement {
  const {t} = useTranslation();
  return (
    <RowGroup>
      <ListRow
        title={t('dashboard.lowStock.emptyTitle')}
        subtitle={t('dashboard.lowStock.emptyMessage')}
        leading={<IconSquare icon="checkmark-circle-outline" tone="success" />}
      />
    </RowGroup>
  );
}

/** Every product, in a virtualized list. */
function LowStockModal({products, onClose}: LowStockProps & {onClose: () => void}): ReactElement {
  const {t} = useTranslation();
  const header = (
    <ScreenHeader
      title={t('dashboard.lowStock.title')}
      hasBackButton={false}
      action={{icon: 'close', label: t('common.close'), onPress: onClose}}
    />
  );
  return (
    <AppModal onClose={onClose}>
      <Screen header={header}>
        <RowList
          items={products}
          renderRow={product => <LowStockRow product={product} />}
          emptyState={<NoLowStock />}
        />
      </Screen>
    </AppModal>
  );
}

export function LowStockSection({products}: LowStockProps): ReactElement {
  const {t} = useTranslation();
  const isFocused = useIsFocused();
  const [isModalOpen, setIsModalOpen] = useState(false);
  const previewRowCount = PREVIEW_ROW_COUNTS[useLayout().isTablet ? 'tablet' : 'phone'];
  const count = products.length;
  const countLabel = t('dashboard.lowStock.productCount', {count});

  return (
    <>
      <SectionTitle
        title={t('dashboard.lowStock.title')}
        badge={count > 0 ? {label: countLabel, tone: 'warning'} : undefined}
      />
      {count === 0 ? (
        <NoLowStock />
      ) : (
        <RowGroup>
          {products.slice(0, previewRowCount).map(product => (
            <LowStockRow key={product.id} product={product} />
          ))}
        </RowGroup>
      )}
      {count > previewRowCount && (
        <AppButton
          label={t('dashboard.lowStock.showAll', {productCount: count})}
          variant="tinted"
          isCompact
          onPress={() => setIsModalOpen(true)}
        />
      )}
      {/* Hidden during Add Stock and shown again afterwards, for the next product. */}
      {isModalOpen && isFocused && (
        <LowStockModal products={products} onClose={() => setIsModalOpen(false)} />
      )}
    </>
  );
}
