import {screen} from '@testing-library/react-native';
import {
  findCartSummary,
  renderCashier,
  seedCanteen,
  TEA_BARCODE,
} from '../../../test/helpers/screens/cashier';
import {changeAppState} from '../../../test/helpers/screens/changeAppState';
import {pressButton} from '../../../test/helpers/screens/controls';
import {createTestPlatform} from '../../../test/helpers/screens/createTestPlatform';

async function renderScanner({isCameraPermitted = true} = {}) {
  const app = await renderCashier(seedCanteen, createTestPlatform({isCameraPermitted}));
  await pressButton('Scan barcode');
  return app;
}

test('a barcode held in view for five seconds adds one unit', async () => {
  const {platform, scanCode} = await renderScanner();

  for (let elapsedTime = 0; elapsedTime <= 5_000; elapsedTime += 300) {
    await scanCode(TEA_BARCODE);
    platform.clock.advanceTime(300);
  }

  expect(await findCartSummary('1 item, Rp4,000')).toBeOnTheScreen();
  expect(platform.haptics.triggerFeedback.mock.calls).toEqual([['success']]);
});

test('a barcode shown again adds another unit to the running total', async () => {
  const {platform, scanCode} = await renderScanner();
  await scanCode(TEA_BARCODE);

  platform.clock.advanceTime(1_500);
  await scanCode(TEA_BARCODE);

  expect(await findCartSummary('2 items, Rp8,000')).toBeOnTheScreen();
});

test('an unknown barcode shows "Product not found"', async () => {
  const {scanCode} = await renderScanner();

  await scanCode('8991234567891');

  expect(screen.getByText('Product not found')).toBeOnTheScreen();
});

test('a card leads to Balance Payment, and the camera stops', async () => {
  const {scanCode, seeded} = await renderScanner();
  await scanCode(TEA_BARCODE);

  await scanCode(seeded.card);

  expect(await screen.findByRole('button', {name: 'Charge Rp4,000'})).toBeOnTheScreen();
  expect(screen.queryByTestId('scanner-view', {includeHiddenElements: true})).toBeNull();
});

test('a card with an empty cart shows the balance and offers no charge', async () => {
  const {scanCode, seeded} = await renderScanner();

  await scanCode(seeded.card);

  expect(await screen.findByText('Rp20,000')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /Charge/})).not.toBeOnTheScreen();
});

test('the camera stops in the background, and returns with the torch off', async () => {
  await renderScanner();
  await pressButton('Turn torch on');
  expect(screen.getByTestId('scanner-view')).toHaveProp('isTorchOn', true);

  await changeAppState('background');
  expect(screen.queryByTestId('scanner-view')).not.toBeOnTheScreen();

  await changeAppState('active');
  expect(screen.getByTestId('scanner-view')).toHaveProp('isTorchOn', false);
});

test('the camera can be switched to the front', async () => {
  await renderScanner();

  await pressButton('Switch camera');

  expect(screen.getByTestId('scanner-view')).toHaveProp('cameraFacing', 'front');
});

test('a permission granted in the settings starts the camera on return', async () => {
  const {platform} = await renderScanner({isCameraPermitted: false});
  await pressButton('Open settings');
  expect(platform.camera.openSettings).toHaveBeenCalledTimes(1);

  platform.camera.checkPermission.mockResolvedValue(true);
  await changeAppState('active');

  expect(await screen.findByTestId('scanner-view')).toBeOnTheScreen();
});
