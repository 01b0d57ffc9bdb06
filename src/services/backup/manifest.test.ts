import fc from 'fast-check';
import {IS_LONG_RUN, SEED} from '../../../test/helpers/runSize';
import {InvalidBackupError} from './errors';
import {parseManifest} from './manifest';

const MANIFEST = {
  format: 1,
  schemaVersion: 1,
  createdAt: '2027-01-10T09:41:07+07:00',
  dbSha256: 'a'.repeat(64),
};

it('parses the four fields', () => {
  expect(parseManifest(JSON.stringify(MANIFEST))).toEqual(MANIFEST);
});

it.each([
  [{format: 2, encryption: 'aes'}, 'newerVersion'],
  [{schemaVersion: 99}, 'newerVersion'],
  [{format: '1'}, 'altered'],
  [{schemaVersion: 0}, 'altered'],
  [{createdAt: 'yesterday'}, 'altered'],
  [{dbSha256: undefined}, 'altered'],
  [{note: 'added'}, 'altered'],
])('refuses %j as %s', (fields, cause) => {
  expect(() => parseManifest(JSON.stringify({...MANIFEST, ...fields}))).toThrow(`"${cause}"`);
});

it('returns a manifest or throws InvalidBackupError for any text', () => {
  const manifestWithRandomField = fc
    .tuple(fc.constantFrom(...Object.keys(MANIFEST)), fc.jsonValue())
    .map(([key, value]) => JSON.stringify({...MANIFEST, [key]: value}));
  const anyText = fc.oneof(fc.fullUnicodeString(), fc.json(), manifestWithRandomField);

  fc.assert(
    fc.property(anyText, text => {
      try {
        return parseManifest(text).format === 1;
      } catch (error) {
        return error instanceof InvalidBackupError;
      }
    }),
    {seed: SEED, numRuns: IS_LONG_RUN ? 200_000 : 1_000},
  );
});
