import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {listNativePackages} from './nativePackages';

const RELEASE_MANIFEST_PATH = 'android/app/src/release/AndroidManifest.xml';
const ALLOWED_PERMISSIONS = ['android.permission.CAMERA', 'android.permission.VIBRATE'];

/** Source sets that no release build includes. */
const NON_RELEASE_PATH_PATTERN = /(^|[\\/])(build|debug|test|androidTest)[\\/]/;

interface Permission {
  name: string;
  isRemoved: boolean;
}

function readPermissions(manifestPath: string): Permission[] {
  const xml = readFileSync(manifestPath, 'utf8').replace(/<!--[\s\S]*?-->/g, '');
  const elements = xml.match(/<uses-permission[^>]*>/g) ?? [];
  return elements.map(element => ({
    name: /android:name\s*=\s*["']([^"']+)/.exec(element)?.[1] ?? element,
    isRemoved: /tools:node\s*=\s*["']remove["']/.test(element),
  }));
}

/** Libraries also use other source directories and names, such as AndroidManifestNew.xml. */
function listManifestPaths(packageDirectory: string): string[] {
  const androidDirectory = join(packageDirectory, 'android');
  if (!existsSync(androidDirectory)) {
    return [];
  }
  return readdirSync(androidDirectory, {recursive: true, encoding: 'utf8'})
    .filter(path => /AndroidManifest\w*\.xml$/.test(path) && !NON_RELEASE_PATH_PATTERN.test(path))
    .map(path => join(androidDirectory, path));
}

/** Sees npm packages only. Maven dependencies appear in the merged manifest of a real build. */
export function checkPermissions(projectDirectory: string): string[] {
  const removedNames = readPermissions(join(projectDirectory, RELEASE_MANIFEST_PATH))
    .filter(permission => permission.isRemoved)
    .map(permission => permission.name);
  const handledNames = [...ALLOWED_PERMISSIONS, ...removedNames];
  const app = {name: 'The app', directory: projectDirectory};

  return [app, ...listNativePackages(projectDirectory)].flatMap(({name, directory}) =>
    listManifestPaths(directory)
      .flatMap(readPermissions)
      .filter(permission => !handledNames.includes(permission.name))
      .map(
        permission =>
          `${name} declares ${permission.name}, which ${RELEASE_MANIFEST_PATH} does not remove`,
      ),
  );
}
