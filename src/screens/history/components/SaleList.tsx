import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {ErrorBanner} from '../../../components/ErrorBanner';
import {HistoryList} from '../../../components/HistoryList';
import {IconSquare} from '../../../components/IconSquare';
import {ListRow} from '../../../components/ListRow';
import {createStylesHook} from '../../../context/ThemeContext';
import {useDataQuery} from '../../../hooks/useDataQuery';
import {useFormatter} from '../../../hooks/useFormatter';
import {useLayout} from '../../../hooks/useLayout';
import {usePagedQuery} from '../../../hooks/usePagedQuery';
import type {SaleCursor, SaleFilter, SaleListItem} from '../../../models/history';
import type {SalesTotals} from '../../../models/reports';
import {useRootNavigation} from '../../../navigation/useRootNavigation';
import {getFilterTotals, listSales} from '../../../services/historyService';
import {RADII, SPACING} from '../../../theme/metrics';
import {METHOD_ICONS} from '../paymentMethods';

/** Below this window width, the receipt number needs the icon's space. */
const ICON_MIN_WIDTH = 360;

function SaleRow({sale}: {sale: SaleListItem}): ReactElement {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const {formatRupiah, formatTime} = useFormatter();
  const {width} = useLayout();
  return (
    <ListRow
      title={sale.studentName ?? t('common.cash')}
      subtitle={`${formatTime(sale.createdAt)} · ${sale.receiptNo}`}
      leading={width >= ICON_MIN_WIDTH && <IconSquare {...METHOD_ICONS[sale.method]} />}
      value={formatRupiah(sale.total)}
      valueCaption={t('common.itemCount', {count: sale.unitCount})}
      onPress={() => navigation.navigate('TransactionDetail', {saleId: sale.id})}
    />
  );
}

function FilterTotals({totals}: {totals: SalesTotals}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatRupiah} = useFormatter();
  return (
    <View accessible role="status" aria-live="polite" style={styles.totals}>
      <AppText variant="bodyStrong" color="primary">
        {t('history.saleCount', {count: totals.saleCount})}
      </AppText>
      <AppText variant="title" color="primary">
        {formatRupiah(totals.turnover)}
      </AppText>
    </View>
  );
}

interface SaleListProps {
  filter: SaleFilter;
  emptyState: ReactNode;
}

export function SaleList({filter, emptyState}: SaleListProps): ReactElement {
  const salesQuery = usePagedQuery<SaleListItem, SaleCursor>(['sales', filter], ({db}, cursor) =>
    listSales(db, filter, cursor),
  );
  const {data: totals, error: totalsError} = useDataQuery(
    ['saleTotals', filter],
    ({db}) => getFilterTotals(db, filter),
    {keepsPreviousData: true},
  );
  return (
    <HistoryList
      query={salesQuery}
      renderRow={sale => <SaleRow sale={sale} />}
      header={
        <>
          <ErrorBanner error={totalsError} />
          {totals && totals.saleCount > 0 && <FilterTotals totals={totals} />}
        </>
      }
      emptyState={emptyState}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.tones.primary.tint,
  },
}));
