import {Mutex} from 'async-mutex';
import {applyMigrations} from '../../database/migrate';
import {CANTEEN_MIGRATIONS} from '../../database/migrations';
import type {Platform} from '../../platform/types';
import type {ServiceContext} from '../serviceContext';
import {openDataDirectory, withDatabase} from './dataDirectory';
import {deleteExpiredExports} from './exportDirectories';
import {
  createStagingDirectory,
  deleteStagingDirectories,
  discardTemporaryPath,
  getDatabasePath,
  getRootDirectory,
  IMAGES_DIRECTORY_NAME,
  listDataDirectories,
  promoteDirectory,
} from './storageLayout';

export type DataState =
  | {status: 'loading'}
  | {status: 'empty'}
  /** `isNewInstall` is true only directly after `initialize`. */
  | {status: 'ready'; context: ServiceContext; isNewInstall?: boolean}
  | {status: 'error'; error: unknown};

/** Owns the connection to the active data directory. Its methods do not use `this`. */
export interface DataStore {
  getState(): DataState;
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: () => void): () => void;
  /** Does the start-up work. Never rejects: a failure becomes the `error` state. Can be retried. */
  open(): Promise<void>;
  /** Builds the first data directory. A rejection leaves the state `empty`. */
  initialize(populate: (context: ServiceContext) => Promise<void>): Promise<void>;
  /**
   * Makes `directory`, whose database must be closed, the active one and publishes a new context.
   * A rejection leaves the current context open and active.
   */
  activateDirectory(directory: string): Promise<void>;
  close(): Promise<void>;
}

export function createDataStore(
  platform: Pick<Platform, 'sqlite' | 'files' | 'crypto' | 'clock'>,
): DataStore {
  const {sqlite, files, crypto, clock} = platform;
  const mutex = new Mutex();
  const listeners = new Set<() => void>();
  let state: DataState = {status: 'loading'};

  function setState(nextState: DataState): void {
    state = nextState;
    listeners.forEach(listener => listener());
  }

  async function loadState(): Promise<DataState> {
    try {
      await files.createDirectory(getRootDirectory(files));
      const [dataDirectory] = await listDataDirectories(files);
      if (dataDirectory === undefined) {
        return {status: 'empty'};
      }
      const db = await openDataDirectory(platform, dataDirectory);
      return {status: 'ready', context: {db, dataDirectory, clock, crypto, files}};
    } catch (error) {
      return {status: 'error', error};
    }
  }

  async function closeActiveDb(): Promise<void> {
    if (state.status === 'ready') {
      // Every commit is already durable, so a failure to close loses nothing.
      await state.context.db.close().catch(() => undefined);
    }
  }

  async function openStore(): Promise<void> {
    if (state.status === 'ready') {
      return;
    }
    // Clean-up comes first because it can free the space that opening needs. It is repeated at
    // every launch, so its failure must not keep the cashier from the data.
    await Promise.allSettled([deleteStagingDirectories(files), deleteExpiredExports(platform)]);
    const nextState = await loadState();
    await files.excludeFromCloudBackup(getRootDirectory(files)).catch(() => undefined);
    setState(nextState);
  }

  async function switchToDirectory(directory: string, isNewInstall = false): Promise<void> {
    // The rename is the commit point. It does not move the current directory, which stays open.
    await promoteDirectory(files, directory);
    await closeActiveDb();
    const nextState = await loadState();
    setState(nextState.status === 'ready' ? {...nextState, isNewInstall} : nextState);
  }

  async function initializeStore(
    populate: (context: ServiceContext) => Promise<void>,
  ): Promise<void> {
    if (state.status !== 'empty') {
      throw new Error(`initialize requires status "empty" but status is "${state.status}"`);
    }
    const dataDirectory = await createStagingDirectory(platform);
    try {
      await files.createDirectory(`${dataDirectory}/${IMAGES_DIRECTORY_NAME}`);
      await withDatabase(sqlite, getDatabasePath(dataDirectory), async db => {
        await applyMigrations(db, CANTEEN_MIGRATIONS);
        await populate({db, dataDirectory, clock, crypto, files});
      });
      await switchToDirectory(dataDirectory, true);
    } catch (error) {
      await discardTemporaryPath(files, dataDirectory);
      throw error;
    }
  }

  async function closeStore(): Promise<void> {
    await closeActiveDb();
    setState({status: 'loading'});
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    open: () => mutex.runExclusive(openStore),
    initialize: populate => mutex.runExclusive(() => initializeStore(populate)),
    activateDirectory: directory => mutex.runExclusive(() => switchToDirectory(directory)),
    close: () => mutex.runExclusive(closeStore),
  };
}
