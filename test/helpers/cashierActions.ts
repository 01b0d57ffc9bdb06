import {act, fireEvent, screen} from '@testing-library/react-native';
import type {SqliteConnection} from '../../src/platform/types';
import type {ServiceContext} from '../../src/services/serviceContext';
import {createTestPlatform, type TestPlatform} from './createTestPlatform';
import {createTestCard, createTestProduct, createTestStudent} from './factories';
import {renderApp} from './renderApp';
import type {Seed} from './seed';

export const TEA_BARCODE = '0042563008123';

/** Teh Botol at Rp4,000 (4 in stock), Donat at Rp2,000 (30), and Ahmad Fauzi with Rp20,000. */
export async function seedCanteen(context: ServiceContext) {
  const tea = await createTestProduct(context, {stock: 4, barcode: TEA_BARCODE});
  const doughnut = await createTestProduct(context, {name: 'Donat', price: 2_000, stock: 30});
  const student = await createTestStudent(context, {balance: 20_000});
  return {tea, doughnut, student, card: await createTestCard(context, student)};
}

/** Opens the Cashier tab. `connection` is the app's own, for changing data behind a screen. */
export async function renderCashier<Seeded>(
  seed: Seed<Seeded>,
  platform: TestPlatform = createTestPlatform(),
) {
  const openConnection = jest.spyOn(platform.sqlite, 'openConnection');
  const app = await renderApp({seed, platform});
  await openTab('Cashier');
  await screen.findByRole('searchbox', {name: 'Search product or barcode'});
  const connection: SqliteConnection = await openConnection.mock.results.at(-1)?.value;
  return {...app, connection};
}

export async function openTab(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('tab', {name}));
}

/** Presses the last match, since the open cart sheet repeats the buttons of the cart bar. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const [button] = (await screen.findAllByRole('button', {name})).reverse();
  await act(async () => button && fireEvent.press(button));
}

export function findTile(productName: string) {
  return screen.findByLabelText(`${productName}, Rp`, {exact: false});
}

export async function addProduct(productName: string, qty = 1): Promise<void> {
  for (let tapCount = 0; tapCount < qty; tapCount++) {
    fireEvent.press(await findTile(productName));
  }
}

/** `summary` is such as `2 items, Rp8,000`. */
export function findCartSummary(summary: string) {
  return screen.findByLabelText(`Open cart, ${summary}`);
}

export async function countSales({db}: ServiceContext): Promise<number> {
  return (await db.all('SELECT id FROM Sale')).length;
}
