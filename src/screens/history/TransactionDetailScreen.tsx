import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AmountText} from '../../components/AmountText';
import {AppButton} from '../../components/AppButton';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {Columns} from '../../components/Columns';
import {QueryContent} from '../../components/QueryContent';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollBody} from '../../components/ScrollBody';
import {SectionHeader} from '../../components/SectionHeader';
import {useDataQuery} from '../../hooks/useDataQuery';
import {useFormatter} from '../../hooks/useFormatter';
import type {SaleDetail, SaleItem} from '../../models/entities';
import type {RootScreenProps} from '../../navigation/routes';
import {getSaleDetail} from '../../services/historyService';
import {SPACING} from '../../theme/metrics';
import {PaymentDetails} from './components/PaymentDetails';
import {METHOD_ICONS} from './paymentMethods';

function SaleSummary({sale}: {sale: SaleDetail}): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatter();
  return (
    <Card style={styles.summary}>
      <View style={styles.row}>
        <AppText variant="row" isTabular selectable style={styles.flexible}>
          {sale.receiptNo}
        </AppText>
        <Badge label={t(`common.${sale.method}`)} tone={METHOD_ICONS[sale.method].tone} />
      </View>
      <AmountText amount={sale.total} />
      <AppText color="neutral">{formatDateTime(sale.createdAt)}</AppText>
    </Card>
  );
}

function SoldItems({items}: {items: SaleItem[]}): ReactElement {
  const {t} = useTranslation();
  const {formatNumber, formatRupiah} = useFormatter();
  const unitCount = items.reduce((sum, item) => sum + item.qty, 0);
  return (
    <>
      <SectionHeader title={t('common.itemCount', {count: unitCount})} />
      <RowGroup>
        {items.map(item => (
          // Not a ListRow, which would cut off a long name.
          <View key={item.productId} accessible style={styles.item}>
            <AppText variant="row">{item.productName}</AppText>
            <View style={styles.row}>
              <AppText color="neutral" style={styles.flexible}>
                {`${formatNumber(item.qty)} × ${formatRupiah(item.unitPrice)}`}
              </AppText>
              <AppText variant="row" isTabular>
                {formatRupiah(item.lineTotal)}
              </AppText>
            </View>
          </View>
        ))}
      </RowGroup>
    </>
  );
}

/** Open without the admin password, so it links to no admin screen. */
export function TransactionDetailScreen({
  route,
  navigation,
}: RootScreenProps<'TransactionDetail'>): ReactElement {
  const {t} = useTranslation();
  const {saleId} = route.params;
  const query = useDataQuery(['sale', saleId], ({db}) => getSaleDetail(db, saleId));
  const loadedSale = query.data;
  return (
    <Screen
      header={<ScreenHeader title={t('history.detail.title')} />}
      contentWidth="wide"
      footer={
        loadedSale && (
          <AppButton
            label={t('history.detail.reprint')}
            icon="print-outline"
            onPress={() => navigation.navigate('Receipt', {sale: loadedSale, isReprint: true})}
          />
        )
      }>
      <QueryContent query={query}>
        {sale => (
          <ScrollBody>
            <SaleSummary sale={sale} />
            <Columns
              first={<SoldItems items={sale.items} />}
              second={<PaymentDetails sale={sale} />}
            />
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {gap: SPACING.xs},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  item: {paddingVertical: SPACING.md, gap: 2},
  flexible: {flex: 1},
});
