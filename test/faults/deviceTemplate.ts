import {launchInstall, type TestInstall} from '../helpers/backup/testInstall';
import {createDevice, createTemporaryDirectory, deleteDirectory} from '../helpers/device';

/**
 * Registers hooks that build a device once per test file, and returns its root directory.
 * Tests work on copies of it.
 */
export function setUpDeviceTemplate(populate: (install: TestInstall) => Promise<void>): string {
  const rootDirectory = createTemporaryDirectory();

  beforeAll(async () => {
    const device = createDevice(rootDirectory);
    await populate(await launchInstall(device));
    device.sqlite.closeConnections();
  });
  afterAll(() => deleteDirectory(rootDirectory));

  return rootDirectory;
}
