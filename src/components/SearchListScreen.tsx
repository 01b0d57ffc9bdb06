import {useIsFocused} from '@react-navigation/native';
import type {UseQueryResult} from '@tanstack/react-query';
import {useState, type ReactElement, type ReactNode} from 'react';
import {Keyboard} from 'react-native';
import {useLayout} from '../hooks/useLayout';
import {AppButton} from './AppButton';
import {EmptyState} from './EmptyState';
import type {IconName} from './Icon';
import {LookupScanner, type Lookup} from './LookupScanner';
import {NoResultsState} from './NoResultsState';
import {QueryContent} from './QueryContent';
import {RowList} from './RowList';
import {Screen} from './Screen';
import {ScreenHeader} from './ScreenHeader';
import {SearchField} from './SearchField';

export interface SelectionProps<Item> {
  title: string;
  /** A picker serves a queue: on return its search is empty, or its scanner is open again. */
  isPicker?: boolean;
  onSelect: (item: Item) => void;
}

interface SearchListScreenProps<Item> extends SelectionProps<Item> {
  query: UseQueryResult<Item[]>;
  searchPlaceholder: string;
  /** Returns the items that match `searchText` and the filters. */
  findMatches: (searchText: string) => Item[];
  /** Hidden during a search, which leaves room for the matches above the keyboard. */
  summary?: ReactNode;
  filters: ReactNode;
  onResetFilters: () => void;
  renderRow: (item: Item, onPress: () => void) => ReactElement;
  scanIcon: IconName;
  lookup: Lookup<Item>;
  emptyState: {icon: IconName; title: string; message: string};
  addAction: {label: string; onPress: () => void};
}

/** A list in which the user finds one item by search, filter or scan. */
export function SearchListScreen<Item extends {id: number}>({
  title,
  isPicker = false,
  onSelect,
  query,
  searchPlaceholder,
  findMatches,
  summary,
  filters,
  onResetFilters,
  renderRow,
  scanIcon,
  lookup,
  emptyState,
  addAction,
}: SearchListScreenProps<Item>): ReactElement {
  const isFocused = useIsFocused();
  const {isPhoneLandscape} = useLayout();
  const [searchText, setSearchText] = useState('');
  const [isScanning, setIsScanning] = useState(false);
  const isSearching = searchText !== '';
  const matches = findMatches(searchText);
  const hasItems = Boolean(query.data?.length);
  const canAdd = hasItems && !isPicker;
  const addButton = {...addAction, icon: 'add' as const};

  function selectItem(item: Item): void {
    Keyboard.dismiss();
    if (isPicker) {
      setSearchText('');
    } else {
      setIsScanning(false);
    }
    onSelect(item);
  }

  /** Keyboard-type scanners end a barcode with Enter. */
  function selectOnlyMatch(): void {
    const [firstMatch] = matches;
    if (isSearching && firstMatch && matches.length === 1) {
      selectItem(firstMatch);
    }
  }

  function showAllItems(): void {
    setSearchText('');
    onResetFilters();
  }

  const scanButton = {icon: scanIcon, label: lookup.title, onPress: () => setIsScanning(true)};
  return (
    <Screen
      header={
        <ScreenHeader title={title} action={canAdd && isPhoneLandscape ? addButton : undefined}>
          <SearchField
            placeholder={searchPlaceholder}
            value={searchText}
            onChangeText={setSearchText}
            onSubmitEditing={selectOnlyMatch}
            scanButton={hasItems ? scanButton : undefined}
          />
        </ScreenHeader>
      }
      // In landscape a footer would leave a phone no room for rows.
      footer={canAdd && !isPhoneLandscape && <AppButton {...addButton} />}>
      <QueryContent query={query}>
        {() => (
          <RowList
            // Remounts the list, so that a search shows its first match however far it was scrolled.
            key={isSearching ? 'search' : 'all'}
            items={matches}
            header={
              hasItems && (
                <>
                  {!isSearching && summary}
                  {filters}
                </>
              )
            }
            renderRow={item => renderRow(item, () => selectItem(item))}
            emptyState={
              hasItems ? (
                <NoResultsState onReset={showAllItems} />
              ) : (
                <EmptyState {...emptyState} action={addButton} />
              )
            }
          />
        )}
      </QueryContent>
      {isScanning && isFocused && (
        <LookupScanner {...lookup} onFound={selectItem} onClose={() => setIsScanning(false)} />
      )}
    </Screen>
  );
}
