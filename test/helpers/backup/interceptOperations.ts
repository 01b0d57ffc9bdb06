import type {TestServices} from '../createTestContext';

function interceptMethods<Target extends object>(
  target: Target,
  names: readonly (keyof Target & string)[],
  onOperation: (description: string) => void,
): Target {
  const methods = names.map(name => [
    name,
    async (...parameters: unknown[]) => {
      onOperation(`${name}(${parameters.join(', ')})`);
      return (target[name] as (...values: unknown[]) => unknown)(...parameters);
    },
  ]);
  return {...target, ...Object.fromEntries(methods)};
}

/** Calls `onOperation` before each file, zip and database operation. Throwing from it fails one. */
export function interceptOperations(
  services: TestServices,
  onOperation: (description: string) => void,
): TestServices {
  const {files, zip, crypto} = services;
  const sqlite = interceptMethods(services.sqlite, ['openConnection'], onOperation);
  const {documentsDirectory, cacheDirectory, getImageUri, ...fileOperations} = files;
  const fileOperationNames = Object.keys(fileOperations) as (keyof typeof fileOperations)[];
  return {
    ...services,
    files: interceptMethods(files, fileOperationNames, onOperation),
    zip: interceptMethods(zip, ['createArchive', 'listEntries', 'extractArchive'], onOperation),
    crypto: interceptMethods(crypto, ['sha256'], onOperation),
    sqlite: {
      ...sqlite,
      openConnection: async path =>
        interceptMethods(await sqlite.openConnection(path), ['execute', 'close'], onOperation),
    },
  };
}
