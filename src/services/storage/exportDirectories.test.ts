import {existsSync} from 'node:fs';
import {launchInstall} from '../../../test/helpers/backup/testInstall';
import {createTestServices} from '../../../test/helpers/createTestContext';
import {createExportDirectory} from './exportDirectories';

it('creates distinct directories at the same instant', async () => {
  const services = createTestServices();

  expect(await createExportDirectory(services)).not.toBe(await createExportDirectory(services));
});

it.each([
  ['keeps an export 23 hours later', '2027-01-11T08:41:07+07:00', true],
  ['deletes an export 25 hours later', '2027-01-11T10:41:07+07:00', false],
  ['deletes an export after the clock was set back a year', '2026-01-10T09:41:07+07:00', false],
])('%s', async (_name, launchTime, isKept) => {
  const services = createTestServices();
  const directory = await createExportDirectory(services);
  services.clock.setTime(launchTime);

  await launchInstall(services);

  expect(existsSync(directory)).toBe(isKept);
});
