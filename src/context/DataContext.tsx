import {Fragment, useEffect, useMemo, useState, useSyncExternalStore} from 'react';
import type {ReactElement, ReactNode} from 'react';
import type {ServiceContext} from '../services/serviceContext';
import {createDataStore, type DataState, type DataStore} from '../services/storage/dataStore';
import {createRequiredContext} from './createRequiredContext';
import {usePlatform} from './PlatformContext';

const [DataContext, useDataStore] = createRequiredContext<{store: DataStore; state: DataState}>(
  'DataContext',
);

export {useDataStore};

/** Only for screens that exist while the data is open: not the wizard, nor the error screen. */
export function useServiceContext(): ServiceContext {
  const {state} = useDataStore();
  if (state.status !== 'ready') {
    throw new Error(`useServiceContext requires status "ready" but status is "${state.status}"`);
  }
  return state.context;
}

/**
 * Opens the data. `children` remount when another data directory becomes active, so a restore
 * resets the query cache, the cart, the admin session and the navigation state.
 */
export function DataProvider({children}: {children: ReactNode}): ReactElement {
  const platform = usePlatform();
  const [store] = useState(() => createDataStore(platform));
  const state = useSyncExternalStore(store.subscribe, store.getState);
  const value = useMemo(() => ({store, state}), [store, state]);

  useEffect(() => {
    void store.open();
    return () => void store.close();
  }, [store]);

  return (
    <DataContext value={value}>
      <Fragment key={state.status === 'ready' ? state.context.dataDirectory : state.status}>
        {children}
      </Fragment>
    </DataContext>
  );
}
