import {findUnlinkedPackages} from './autolinking';

it('accepts a package that is linked on both platforms', () => {
  const config = {dependencies: {camera: {platforms: {android: {}, ios: {}}}}};

  expect(findUnlinkedPackages(['camera'], config)).toEqual([]);
});

it('reports a package that is linked on one platform only', () => {
  const config = {dependencies: {camera: {platforms: {android: {}, ios: null}}}};

  expect(findUnlinkedPackages(['camera'], config)).toEqual(['camera is not autolinked on ios']);
});

it('reports a package that the configuration omits', () => {
  expect(findUnlinkedPackages(['camera'], {dependencies: {}})).toEqual([
    'camera is not autolinked on android',
    'camera is not autolinked on ios',
  ]);
});
