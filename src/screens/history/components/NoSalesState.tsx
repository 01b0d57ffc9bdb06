import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import type {PaymentMethod} from '../../../models/entities';
import {useRootNavigation} from '../../../navigation/useRootNavigation';
import type {Period} from '../period';

interface NoSalesStateProps {
  period: Period;
  method: PaymentMethod | null;
  onClearFilters: () => void;
}

export function NoSalesState({period, method, onClearFilters}: NoSalesStateProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  if (method === null && (period === 'today' || period === 'allDates')) {
    return (
      <EmptyState
        icon="receipt-outline"
        title={t(`history.emptyTitle.${period}`)}
        message={t('history.emptyMessage')}
        action={{
          label: t('history.openCashier'),
          icon: 'cart-outline',
          onPress: () => navigation.navigate('Tabs', {screen: 'Cashier'}),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="calendar-outline"
      tone="neutral"
      title={t('history.noMatchTitle')}
      message={t('history.noMatchMessage')}
      action={{label: t('common.showAll'), onPress: onClearFilters}}
    />
  );
}
