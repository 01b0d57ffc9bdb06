import type {TestServices} from './device';

/** Runs before an operation, which waits for it. Throwing from it fails the operation. */
type OperationListener = (description: string) => unknown;

function interceptMethods<Target extends object>(
  target: Target,
  names: readonly (keyof Target & string)[],
  onOperation: OperationListener,
): Target {
  const methods = names.map(name => [
    name,
    async (...parameters: unknown[]) => {
      await onOperation(`${name}(${parameters.join(', ')})`);
      return (target[name] as (...values: unknown[]) => unknown)(...parameters);
    },
  ]);
  return {...target, ...Object.fromEntries(methods)};
}

export function interceptSqlite(
  sqlite: TestServices['sqlite'],
  onOperation: OperationListener,
): TestServices['sqlite'] {
  const {openConnection} = interceptMethods(sqlite, ['openConnection'], onOperation);
  return {
    ...sqlite,
    openConnection: async path =>
      interceptMethods(await openConnection(path), ['execute', 'close'], onOperation),
  };
}

/** Intercepts every file, zip, hash and database operation. */
export function interceptOperations(
  services: TestServices,
  onOperation: OperationListener,
): TestServices {
  const {files, zip, crypto, sqlite} = services;
  const {documentsDirectory, cacheDirectory, getImageUri, ...fileOperations} = files;
  const fileOperationNames = Object.keys(fileOperations) as (keyof typeof fileOperations)[];
  return {
    ...services,
    files: interceptMethods(files, fileOperationNames, onOperation),
    zip: interceptMethods(zip, ['createArchive', 'listEntries', 'extractArchive'], onOperation),
    crypto: interceptMethods(crypto, ['sha256'], onOperation),
    sqlite: interceptSqlite(sqlite, onOperation),
  };
}
