import {listNativePackages} from './nativePackages';
import {withTestProject} from './testProject';

function listNames(packagePath, fileName, lockEntry = {}) {
  const files = {
    'package-lock.json': JSON.stringify({packages: {[packagePath]: lockEntry}}),
    [`${packagePath}/${fileName}`]: '',
  };
  return withTestProject(files, listNativePackages).map(({name}) => name);
}

it.each(['android/build.gradle', 'Camera.podspec'])('lists a package that has %s', fileName => {
  expect(listNames('node_modules/camera', fileName)).toEqual(['camera']);
});

it('lists a nested transitive dependency by its own name', () => {
  const packagePath = 'node_modules/scanner/node_modules/@scope/camera';

  expect(listNames(packagePath, 'Camera.podspec')).toEqual(['@scope/camera']);
});

it('omits a package without native code', () => {
  expect(listNames('node_modules/zod', 'index.js')).toEqual([]);
});

it('omits a development dependency', () => {
  expect(listNames('node_modules/camera', 'Camera.podspec', {dev: true})).toEqual([]);
});
