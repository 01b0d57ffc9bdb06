const ACTIVE_PATH = '/documents/sangu/data-1/canteen.db';

/** Like the C++ module, this keys connections by name and survives a JavaScript reload. */
const mockOpenNames = new Set();
const mockNativeModule = {
  open: jest.fn(name => {
    if (mockOpenNames.has(name)) {
      throw new Error(
        `Database ${name} is already open. There is already a connection to the database.`,
      );
    }
    mockOpenNames.add(name);
  }),
  close: name => mockOpenNames.delete(name),
  executeAsync: jest.fn(),
};

jest.mock('@dr.pogodin/react-native-fs', () => ({DocumentDirectoryPath: '/documents'}));
// The library's own JavaScript runs; only the native module below it is replaced.
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {createHybridObject: () => mockNativeModule},
}));

function reloadAdapter() {
  jest.resetModules();
  return jest.requireActual('./sqlite').sqlite;
}

let sqlite;

beforeEach(() => {
  mockOpenNames.clear();
  sqlite = reloadAdapter();
});

it('opens databases with the same file name at the same time', async () => {
  await sqlite.openConnection(ACTIVE_PATH);
  await sqlite.openConnection('/documents/sangu/staging-a1/canteen.db');

  expect([...mockOpenNames]).toEqual(['sangu/data-1/canteen.db', 'sangu/staging-a1/canteen.db']);
});

it('reopens a path after closing it', async () => {
  await (await sqlite.openConnection(ACTIVE_PATH)).close();

  await expect(sqlite.openConnection(ACTIVE_PATH)).resolves.toBeDefined();
});

it('rejects a second connection to an open path and keeps the first', async () => {
  await sqlite.openConnection(ACTIVE_PATH);

  await expect(sqlite.openConnection(ACTIVE_PATH)).rejects.toThrow('is already open');
  expect(mockOpenNames.size).toBe(1);
});

it('replaces a connection left over from before a JavaScript reload', async () => {
  await sqlite.openConnection(ACTIVE_PATH);

  await expect(reloadAdapter().openConnection(ACTIVE_PATH)).resolves.toBeDefined();
});

it('rejects when the file cannot be opened', async () => {
  mockNativeModule.open.mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });

  await expect(sqlite.openConnection(ACTIVE_PATH)).rejects.toThrow('unable to open');
});

it('rejects a path outside the documents directory', async () => {
  await expect(sqlite.openConnection('/documents-2/canteen.db')).rejects.toThrow('is not under');
});

it('resolves to the selected rows', async () => {
  mockNativeModule.executeAsync.mockResolvedValue({results: [{stock: 3}], rowsAffected: 0});
  const connection = await sqlite.openConnection(ACTIVE_PATH);

  expect(await connection.execute('SELECT ? AS stock', [3])).toEqual([{stock: 3}]);
});

it("rejects with SQLite's message text", async () => {
  mockNativeModule.executeAsync.mockRejectedValue(new Error('database or disk is full'));
  const connection = await sqlite.openConnection(ACTIVE_PATH);

  await expect(connection.execute('COMMIT', [])).rejects.toThrow('database or disk is full');
});
