/** The messages between the preview's page and the dev server that hosts the Node stand-ins. */

export const CALL_EVENT = 'sangu:call';
export const REPLY_EVENT = 'sangu:reply';
/** Sent to a page when another page has opened its profile. */
export const DISPLACED_EVENT = 'sangu:displaced';

/** GET reads the file at the `path` parameter, and PUT creates it. */
export const FILE_ROUTE = '/__files';

/** The first call on a socket. Its arguments are an optional profile name and a `Scenario`. */
export const OPEN_PROFILE_METHOD = 'openProfile';

/** The initial content of a profile that does not exist yet. */
export type Scenario = 'demo' | 'empty';

export interface Call {
  id: number;
  /** Such as `files.copyFile`. */
  method: string;
  args: unknown[];
}

export interface Reply {
  id: number;
  result?: unknown;
  errorMessage?: string;
}

export interface ProfileDirectories {
  documentsDirectory: string;
  cacheDirectory: string;
}

/** A code that the scanner stand-in offers. */
export interface SampleCode {
  label: string;
  code: string;
}
