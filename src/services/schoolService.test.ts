import {createTestContext} from '../../test/helpers/createTestContext';
import {createTestSchool} from '../../test/helpers/factories';
import {InvalidInputError, StorageError} from '../models/errors';
import {getSchool, updateLowStockDefault, updateSchoolProfile} from './schoolService';

let context;

beforeEach(async () => {
  context = await createTestContext();
  await createTestSchool(context, {name: '  Darul   Ulum '});
});

it('returns the created school without its secrets', async () => {
  expect(await getSchool(context.db)).toEqual({
    name: 'Darul Ulum',
    logoPath: null,
    lowStockDefault: 5,
    lastBackupAt: null,
    createdAt: '2027-01-10T09:41:07+07:00',
  });
});

it('never replaces an existing school', async () => {
  await expect(createTestSchool(context, {name: 'Al-Falah'})).rejects.toThrow(StorageError);
  expect(await getSchool(context.db)).toMatchObject({name: 'Darul Ulum'});
});

it('updates the name', async () => {
  await updateSchoolProfile(context, {name: 'Al-Falah', logo: null});

  expect(await getSchool(context.db)).toMatchObject({name: 'Al-Falah'});
});

it('updates the low-stock threshold', async () => {
  await updateLowStockDefault(context, {lowStockDefault: 0});

  expect(await getSchool(context.db)).toMatchObject({lowStockDefault: 0});
});

it('rejects a negative low-stock threshold', async () => {
  await expect(updateLowStockDefault(context, {lowStockDefault: -1})).rejects.toThrow(
    InvalidInputError,
  );
});
