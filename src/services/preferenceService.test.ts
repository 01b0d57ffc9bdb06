import {createTestServices} from '../../test/helpers/createTestContext';
import {openTestDeviceDb} from '../../test/helpers/openTestDeviceDb';
import {getPreferences, savePreferences} from './preferenceService';

it('follows the device by default', async () => {
  const deviceDb = await openTestDeviceDb(createTestServices());

  expect(await getPreferences(deviceDb)).toEqual({language: null, theme: 'system'});
});

it('keeps saved preferences across a restart', async () => {
  const services = createTestServices();
  const deviceDb = await openTestDeviceDb(services);

  await savePreferences(deviceDb, {language: 'id', theme: 'dark'});
  await deviceDb.close();

  const reopenedDb = await openTestDeviceDb(services);
  expect(await getPreferences(reopenedDb)).toEqual({language: 'id', theme: 'dark'});
});
