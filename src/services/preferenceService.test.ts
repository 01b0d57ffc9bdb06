import {createTestServices} from '../../test/helpers/createTestContext';
import {getPreferences, savePreferences} from './preferenceService';
import {openDeviceDb} from './storage/deviceDb';

it('follows the device by default', async () => {
  const deviceDb = await openDeviceDb(createTestServices());

  expect(await getPreferences(deviceDb)).toEqual({language: null, theme: 'system'});
});

it('keeps saved preferences across a restart', async () => {
  const services = createTestServices();
  const deviceDb = await openDeviceDb(services);

  await savePreferences(deviceDb, {language: 'id', theme: 'dark'});
  await deviceDb.close();

  const reopenedDb = await openDeviceDb(services);
  expect(await getPreferences(reopenedDb)).toEqual({language: 'id', theme: 'dark'});
});
