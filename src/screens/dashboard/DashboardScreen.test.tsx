import {screen} from '@testing-library/react-native';
import {createTestProduct, createTestStudent} from '../../../test/helpers/factories';
import {createLowStockSeed, seedSingleSale, seedThreeDays} from '../../../test/helpers/salesSeeds';
import {submitAdminPassword} from '../../../test/helpers/screens/adminArea';
import {changeAppState} from '../../../test/helpers/screens/changeAppState';
import {openTab, pressButton} from '../../../test/helpers/screens/controls';
import {renderApp} from '../../../test/helpers/screens/renderApp';

const NEXT_DAY = '2027-01-11T00:00:00+07:00';

describe('a new install', () => {
  it('shows zeros and an empty low-stock list', async () => {
    await renderApp();

    expect(await screen.findByLabelText("Today's sales: Rp0")).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/^(Transactions|Students|Products): 0$/)).toHaveLength(3);
    expect(screen.getByText('Nothing is running low')).toBeOnTheScreen();
  });

  it('offers only the first steps that are not done', async () => {
    await renderApp({seed: context => createTestProduct(context)});

    expect(await screen.findByText('1 of 4 done')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Add a product'})).toBeNull();
    expect(screen.getByRole('button', {name: 'Add stock'})).toBeOnTheScreen();
  });

  it('drops the first steps once there is stock and a student', async () => {
    await renderApp({
      async seed(context) {
        await createTestProduct(context, {stock: 10});
        await createTestStudent(context);
      },
    });

    await screen.findByLabelText('Students: 1');
    expect(screen.queryByText('First steps')).toBeNull();
  });
});

describe("today's figures", () => {
  it('include only the sales of today', async () => {
    await renderApp({seed: seedThreeDays});

    expect(await screen.findByLabelText("Today's sales: Rp26,000")).toBeOnTheScreen();
    expect(screen.getByLabelText('Transactions: 3')).toBeOnTheScreen();
    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({text: '07:00 · Rp12,000'});
  });

  it('are current after a sale', async () => {
    await renderApp({seed: seedSingleSale});
    await screen.findByLabelText("Today's sales: Rp4,000");

    await openTab('Cashier');
    await pressButton(/^Teh Botol, Rp/);
    await pressButton('Cash');
    await pressButton('Confirm payment');
    await pressButton('New sale');
    await openTab('Dashboard');

    expect(await screen.findByLabelText("Today's sales: Rp8,000")).toBeOnTheScreen();
  });

  it('return to zero at midnight', async () => {
    const {platform} = await renderApp({seed: seedSingleSale});
    await screen.findByLabelText("Today's sales: Rp4,000");

    platform.clock.setTime(NEXT_DAY);

    expect(await screen.findByLabelText("Today's sales: Rp0")).toBeOnTheScreen();
  });

  it('change day at once on return to the foreground', async () => {
    const {platform} = await renderApp({seed: seedSingleSale});
    await screen.findByLabelText("Today's sales: Rp4,000");

    platform.clock.setTime(NEXT_DAY);
    await changeAppState('active');

    expect(screen.getByText('Monday, 11 January 2027')).toBeOnTheScreen();
    expect(await screen.findByLabelText("Today's sales: Rp0")).toBeOnTheScreen();
  });
});

describe('low stock', () => {
  it('opens Add Stock for the product after the password', async () => {
    await renderApp({seed: context => createTestProduct(context, {stock: 3})});

    await pressButton('Teh Botol');
    await submitAdminPassword();

    expect(await screen.findByLabelText('Quantity')).toBeOnTheScreen();
    expect(screen.getByText('Teh Botol')).toBeOnTheScreen();
  });

  it('lists five of many products', async () => {
    await renderApp({seed: createLowStockSeed(40)});

    expect(await screen.findByText('40 products')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Product \d+$/)).toHaveLength(5);
  });

  it('lists the other products on request', async () => {
    await renderApp({seed: createLowStockSeed(6)});

    await pressButton('Show all 6 products');

    expect(await screen.findByText('Product 006')).toBeOnTheScreen();
  });
});

it('ends an open admin session with the lock button', async () => {
  await renderApp();
  await pressButton('Reports');
  await submitAdminPassword();
  await screen.findByRole('radio', {name: 'Daily'});
  await pressButton('Back');

  await pressButton('Lock now');
  await pressButton('Reports');

  expect(await screen.findByLabelText('Admin password')).toBeOnTheScreen();
});
