import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {View} from 'react-native';
import {renderCashPayment} from '../../../test/helpers/screens/cashier';
import {pressButton} from '../../../test/helpers/screens/controls';
import {createTestPlatform} from '../../../test/helpers/screens/createTestPlatform';
import type {PdfViewProps} from '../../platform/types';

/** Under fake timers each poll advances the clock by its interval, so keep that minimal. */
const POLL_OPTIONS = {interval: 1};

afterEach(() => jest.useRealTimers());

function advanceTime(milliseconds: number) {
  return act(async () => jest.advanceTimersByTime(milliseconds));
}

/** Its viewer reports nothing by itself. Timers are fake from the payment on. */
async function renderReceipt() {
  const PdfView = (props: PdfViewProps) => <View testID="pdf-view" {...props} />;
  const app = await renderCashPayment(1, {...createTestPlatform(), PdfView});
  jest.useFakeTimers({doNotFake: ['setImmediate', 'nextTick']});
  await pressButton('Confirm payment');
  await screen.findByText('Payment received', {}, POLL_OPTIONS);
  return app;
}

async function renderViewer() {
  await renderReceipt();
  await advanceTime(600);
  return screen.findByTestId('pdf-view', {}, POLL_OPTIONS);
}

it('renders no PDF when the next sale starts at once', async () => {
  const {platform} = await renderReceipt();
  await advanceTime(400);

  await pressButton('New sale');
  expect(screen.queryByText('Payment received')).toBeNull();
  await advanceTime(5000);

  expect(platform.pdf.renderPdf).not.toHaveBeenCalled();
});

it('renders once when the receipt is shared before its preview', async () => {
  const {platform} = await renderReceipt();

  await pressButton('Print / Share');
  await waitFor(() => expect(platform.sharing.shareFiles).toHaveBeenCalled(), POLL_OPTIONS);
  await advanceTime(5000);

  expect(platform.pdf.renderPdf).toHaveBeenCalledTimes(1);
});

it('stays while the viewer is loading', async () => {
  const viewer = await renderViewer();

  await pressButton('New sale');
  await advanceTime(1000);

  expect(viewer).toBeOnTheScreen();
});

it.each(['load', 'error'])('leaves shortly after the viewer reports "%s"', async eventName => {
  const viewer = await renderViewer();
  await pressButton('New sale');

  fireEvent(viewer, eventName);
  expect(viewer).toBeOnTheScreen();
  await advanceTime(250);

  expect(screen.queryByText('Payment received')).toBeNull();
});

it('leaves after a timeout when the viewer never reports', async () => {
  await renderViewer();

  await pressButton('New sale');
  await advanceTime(2000);

  expect(screen.queryByText('Payment received')).toBeNull();
});

it('mounts a new viewer when a failed one is retried', async () => {
  fireEvent(await renderViewer(), 'error', new Error('Load failed'));
  await advanceTime(250);

  await pressButton('Try again');

  expect(screen.getByTestId('pdf-view')).toBeOnTheScreen();
});
