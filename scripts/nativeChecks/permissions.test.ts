import {checkPermissions} from './permissions';
import {withTestProject} from './testProject';

const LIBRARY_MANIFEST = 'node_modules/library/android/src/main/AndroidManifest.xml';
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';
const INTERNET = '<uses-permission android:name="android.permission.INTERNET" />';
const INTERNET_REMOVAL = INTERNET.replace('/>', 'tools:node="remove" />');

function checkManifests(elementsByPath) {
  const manifests = Object.entries({[RELEASE_MANIFEST]: '', ...elementsByPath}).map(
    ([path, elements]) => [path, `<manifest>${elements}</manifest>`],
  );
  const lockFile = JSON.stringify({packages: {'node_modules/library': {}}});
  return withTestProject(
    {'package-lock.json': lockFile, ...Object.fromEntries(manifests)},
    checkPermissions,
  );
}

it('reports a permission that is neither allowed nor removed', () => {
  expect(checkManifests({[LIBRARY_MANIFEST]: INTERNET})).toEqual([
    expect.stringContaining('library declares android.permission.INTERNET'),
  ]);
});

it('accepts a permission that the release manifest removes', () => {
  expect(
    checkManifests({[LIBRARY_MANIFEST]: INTERNET, [RELEASE_MANIFEST]: INTERNET_REMOVAL}),
  ).toEqual([]);
});

it('accepts the camera permission', () => {
  expect(checkManifests({[LIBRARY_MANIFEST]: INTERNET.replace('INTERNET', 'CAMERA')})).toEqual([]);
});

it('does not count a removal that is commented out', () => {
  const problems = checkManifests({
    [LIBRARY_MANIFEST]: INTERNET,
    [RELEASE_MANIFEST]: `<!-- ${INTERNET_REMOVAL} -->`,
  });

  expect(problems).toHaveLength(1);
});

it('reports a permission in a manifest with another name and source directory', () => {
  const manifestPath = 'node_modules/library/android/core/main/AndroidManifestNew.xml';

  expect(checkManifests({[manifestPath]: INTERNET})).toHaveLength(1);
});

it('ignores a permission of debug builds', () => {
  expect(checkManifests({[LIBRARY_MANIFEST.replace('main', 'debug')]: INTERNET})).toEqual([]);
});

it("reports a permission in the app's own manifest", () => {
  expect(checkManifests({'android/app/src/main/AndroidManifest.xml': INTERNET})).toEqual([
    expect.stringContaining('The app declares android.permission.INTERNET'),
  ]);
});
