import {existsSync} from 'node:fs';
import {createTestServices} from '../../test/helpers/createTestContext';
import {createProfileSession} from './profileSession';

describe('createProfileSession', () => {
  let session;
  let databasePath;
  let outsidePath;

  beforeEach(async () => {
    const {rootDirectory} = createTestServices();
    session = createProfileSession(`${rootDirectory}/profile`);
    databasePath = `${session.directories.documentsDirectory}/test.db`;
    outsidePath = `${rootDirectory}/profile/../outside`;
    await session.callMethod('sqlite.openConnection', [databasePath]);
  });

  afterEach(() => session.close());

  const executeSql = (sql, parameters) =>
    session.callMethod('sqlite.execute', [databasePath, sql, parameters]);

  it('rejects a destination outside the profile', async () => {
    const copy = session.callMethod('files.copyFile', [databasePath, outsidePath]);

    await expect(copy).rejects.toThrow('absolute path under');
  });

  it('writes a database snapshot inside the profile', async () => {
    await executeSql('VACUUM INTO ?', [`${databasePath}.copy`]);

    expect(existsSync(`${databasePath}.copy`)).toBe(true);
  });

  it('rejects a database snapshot outside the profile', async () => {
    await expect(executeSql('VACUUM INTO ?', [outsidePath])).rejects.toThrow('absolute path under');
  });

  it('rejects a file name inside SQL text', async () => {
    await expect(executeSql(`ATTACH '${outsidePath}' AS other`, [])).rejects.toThrow(
      'bound parameter',
    );
  });
});
