import {screen} from '@testing-library/react-native';
import {createTestProduct, createTestStudent, createTestCard} from '../factories';
import {renderApp} from '../renderApp';

type AppOptions = Pick<NonNullable<Parameters<typeof renderApp>[0]>, 'platform' | 'windowSize'>;

/** Opens the Cashier with one Teh Botol (Rp4,000) in the cart. `seeded` is a card with Rp10,000. */
export async function renderFilledCart(options: AppOptions = {}) {
  const app = await renderApp({
    ...options,
    async seed(context) {
      await createTestProduct(context, {name: 'Teh Botol', price: 4000, stock: 9});
      return createTestCard(context, await createTestStudent(context, {balance: 10_000}));
    },
  });
  async function pressButton(name: string | RegExp): Promise<void> {
    await app.user.press(await screen.findByRole('button', {name}));
  }
  await app.user.press(await screen.findByRole('tab', {name: 'Cashier'}));
  await pressButton(/^Teh Botol/);
  return {...app, pressButton};
}

/** Stops before "Confirm payment", with Rp20,000 received. */
export async function renderCashPayment(options: AppOptions = {}) {
  const app = await renderFilledCart(options);
  await app.pressButton('Cash');
  await app.user.press(await screen.findByRole('radio', {name: '20k'}));
  return app;
}
