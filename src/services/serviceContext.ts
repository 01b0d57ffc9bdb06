import type {Db} from '../database/db';
import type {Clock, Crypto, Files} from '../platform/types';

/** The dependencies of a service. A function that only reads rows takes a `Queryable` instead. */
export interface ServiceContext {
  /** canteen.db in `dataDirectory`. */
  db: Db;
  /** The absolute path of the active data directory. */
  dataDirectory: string;
  clock: Clock;
  crypto: Crypto;
  files: Files;
}
