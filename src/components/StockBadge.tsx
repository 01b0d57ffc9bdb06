import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from './Badge';

interface StockBadgeProps {
  stock: number;
  isLow: boolean;
}

export function StockBadge({stock, isLow}: StockBadgeProps): ReactElement {
  const {t} = useTranslation();
  if (stock === 0) {
    return <Badge tone="danger" label={t('common.soldOut')} />;
  }
  return isLow ? (
    <Badge tone="warning" label={t('common.stockLeft', {stock})} />
  ) : (
    <Badge tone="success" label={t('common.inStock', {stock})} />
  );
}
