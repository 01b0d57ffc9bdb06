import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useCatalog} from '../../hooks/useCatalog';
import {CartBar} from './components/CartBar';
import {CartPanel} from './components/CartPanel';
import {CartSheet} from './components/CartSheet';
import {GridSkeleton} from './components/GridSkeleton';
import {ProductGrid} from './components/ProductGrid';
import {ProductSearch} from './components/ProductSearch';
import {useCashierLayout} from './useCashierLayout';
import {useRanking} from './useRanking';

export function CashierScreen(): ReactElement {
  const {panelWidth} = useCashierLayout();
  const catalogQuery = useCatalog();
  const rankingQuery = useRanking();
  const [searchText, setSearchText] = useState('');
  const clearSearch = useCallback(() => setSearchText(''), []);
  const hasPanel = panelWidth > 0;

  // Runs on leaving, so that the next customer starts from the best sellers.
  useFocusEffect(useCallback(() => clearSearch, [clearSearch]));

  return (
    <View style={styles.row}>
      <Screen
        contentWidth="full"
        header={
          <ScreenHeader hasBackButton={false}>
            <ProductSearch text={searchText} onChangeText={setSearchText} />
          </ScreenHeader>
        }>
        <View style={styles.body}>
          <QueryContent query={catalogQuery} skeleton={<GridSkeleton />}>
            {catalog => (
              <QueryContent query={rankingQuery} skeleton={<GridSkeleton />}>
                {ranking => (
                  <ProductGrid
                    catalog={catalog}
                    ranking={ranking}
                    searchText={searchText}
                    onClearSearch={clearSearch}
                  />
                )}
              </QueryContent>
            )}
          </QueryContent>
          {!hasPanel && <CartBar />}
        </View>
      </Screen>
      {hasPanel ? <CartPanel width={panelWidth} /> : <CartSheet />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flex: 1, flexDirection: 'row'},
  body: {flex: 1},
});
