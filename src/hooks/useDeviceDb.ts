import {useEffect, useState} from 'react';
import type {Db} from '../database/db';
import type {Preferences} from '../models/preferences';
import type {Platform} from '../platform/types';
import {getPreferences} from '../services/preferenceService';
import {openDeviceDb} from '../services/storage/deviceDb';

type DeviceDbState =
  | {status: 'loading'}
  | {status: 'ready'; db: Db; preferences: Preferences}
  | {status: 'error'; error: unknown; retry: () => void};

/** Keeps device.db open while the caller is mounted. */
export function useDeviceDb(platform: Platform): DeviceDbState {
  const [state, setState] = useState<DeviceDbState>({status: 'loading'});
  const [attemptIndex, setAttemptIndex] = useState(0);

  useEffect(() => {
    const dbPromise = openDeviceDb(platform);
    dbPromise
      .then(async db => setState({status: 'ready', db, preferences: await getPreferences(db)}))
      .catch((error: unknown) =>
        setState({status: 'error', error, retry: () => setAttemptIndex(attemptIndex + 1)}),
      );
    // A failure to open is already in `state`, and leaves nothing to close.
    return () => void dbPromise.then(db => db.close()).catch(() => undefined);
  }, [platform, attemptIndex]);

  return state;
}
