import {checkArchiveEntries} from './archiveEntries';

const buildEntry = (path, byteCount = 100) => ({path, byteCount, isDirectory: false});
const DATABASE = buildEntry('canteen.db');
const MANIFEST = buildEntry('manifest.json');
const buildImages = count =>
  Array.from({length: count}, (_, index) => buildEntry(`images/${index}`));

it('accepts an archive exactly at each limit', () => {
  const entries = [
    buildEntry('canteen.db', 4 * 1024 ** 3 - 65_536 - 1_999_800),
    buildEntry('manifest.json', 65_536),
    ...buildImages(19_998),
  ];

  expect(checkArchiveEntries(entries).totalByteCount).toBe(4 * 1024 ** 3);
});

it.each([
  ['no entries', [], 'notBackup'],
  ['an unrelated archive', [buildEntry('word/document.xml')], 'notBackup'],
  ['an unrelated archive with a manifest', [MANIFEST, buildEntry('index.html')], 'notBackup'],
  ['a manifest over 64 KB', [DATABASE, buildEntry('manifest.json', 65_537)], 'notBackup'],
  ['a missing database', [MANIFEST, ...buildImages(1)], 'incomplete'],
  ['a missing manifest', [DATABASE], 'incomplete'],
  ['a duplicate entry', [DATABASE, MANIFEST, buildEntry('./canteen.db')], 'altered'],
  ['two backups', [buildEntry('a/canteen.db'), buildEntry('b/canteen.db')], 'altered'],
  ['a parent path', [DATABASE, MANIFEST, buildEntry('images/../../a')], 'altered'],
  ['a parent path with backslashes', [DATABASE, MANIFEST, buildEntry('..\\a')], 'altered'],
  ['a parent path in a system file', [DATABASE, MANIFEST, buildEntry('../.DS_Store')], 'altered'],
  ['an absolute path', [DATABASE, MANIFEST, buildEntry('/a')], 'altered'],
  ['20,001 entries', [DATABASE, MANIFEST, ...buildImages(19_999)], 'tooLarge'],
  ['more than 4 GB', [buildEntry('canteen.db', 4 * 1024 ** 3), MANIFEST], 'tooLarge'],
])('refuses %s', (_name, entries, cause) => {
  expect(() => checkArchiveEntries(entries)).toThrow(`"cause":"${cause}"`);
});
