import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SearchField} from '../../components/SearchField';
import {useToday} from '../../hooks/useToday';
import type {PaymentMethod} from '../../models/entities';
import type {SaleFilter} from '../../models/history';
import {SPACING} from '../../theme/metrics';
import {MethodFilter} from './components/MethodFilter';
import {NoSalesState} from './components/NoSalesState';
import {PeriodFilter} from './components/PeriodFilter';
import {SaleList} from './components/SaleList';
import {getPeriodRange, type Period} from './period';

export function HistoryScreen(): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const [period, setPeriod] = useState<Period>('today');
  const [method, setMethod] = useState<PaymentMethod | null>(null);
  const [searchText, setSearchText] = useState('');

  const receiptPrefix = searchText.trim();
  const isSearching = receiptPrefix !== '';
  // A receipt number identifies a sale, so a search must find it whatever the filters are.
  const filter: SaleFilter = isSearching
    ? {range: null, method: null, receiptPrefix}
    : {range: getPeriodRange(period, today), method, receiptPrefix};

  function clearFilters(): void {
    setPeriod('allDates');
    setMethod(null);
  }

  const emptyState = isSearching ? (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t('history.noReceiptTitle')}
      message={t('history.noReceiptMessage', {dayDigits: today.replace(/-/g, '')})}
      action={{label: t('history.backToList'), onPress: () => setSearchText('')}}
    />
  ) : (
    <NoSalesState period={period} method={method} onClearFilters={clearFilters} />
  );

  return (
    <Screen
      header={
        <ScreenHeader title={t('history.title')} hasBackButton={false}>
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('history.search')}
            inputMode="numeric"
          />
        </ScreenHeader>
      }>
      <View style={styles.filters}>
        {isSearching ? (
          <AppText variant="caption" color="neutral" align="center" style={styles.searchScope}>
            {t('history.searchScope')}
          </AppText>
        ) : (
          <>
            <PeriodFilter period={period} today={today} onChange={setPeriod} />
            <MethodFilter method={method} onChange={setMethod} />
          </>
        )}
      </View>
      {/* The key scrolls the list back to the top for each new filter. */}
      <SaleList key={JSON.stringify(filter)} filter={filter} emptyState={emptyState} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  searchScope: {flex: 1},
});
