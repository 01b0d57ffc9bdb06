import {fireEventAsync, screen} from '@testing-library/react-native';
import type {Product} from '../../../src/models/entities';
import type {SqliteConnection} from '../../../src/platform/types';
import type {ServiceContext} from '../../../src/services/serviceContext';
import {createTestCard, createTestProduct, createTestStudent} from '../factories';
import type {Seed} from '../seed';
import {openTab, pressButton} from './controls';
import {createTestPlatform} from './createTestPlatform';
import {renderApp} from './renderApp';

export const TEA_BARCODE = '0042563008123';
export const CASHIER_SEARCH_LABEL = 'Search product or barcode';

/** Teh Botol at Rp4,000 (4 in stock), Donat at Rp2,000 (30), and Ahmad Fauzi with Rp20,000. */
export async function seedCanteen(context: ServiceContext) {
  await createTestProduct(context, {stock: 4, barcode: TEA_BARCODE});
  await createTestProduct(context, {name: 'Donat', price: 2_000, stock: 30});
  const student = await createTestStudent(context, {balance: 20_000});
  return {student, card: await createTestCard(context, student)};
}

/** Opens the Cashier tab. `connection` is the app's own, for changing data behind a screen. */
export async function renderCashier<Seeded>(seed: Seed<Seeded>, platform = createTestPlatform()) {
  const openConnection = jest.spyOn(platform.sqlite, 'openConnection');
  const app = await renderApp({seed, platform});
  await openTab('Cashier');
  await screen.findByRole('searchbox', {name: CASHIER_SEARCH_LABEL});
  const connection: SqliteConnection = await openConnection.mock.results.at(-1)?.value;
  return {...app, connection};
}

/** Opens Cash Payment for `teaQty` Teh Botol of `seedCanteen`. */
export async function renderCashPayment(teaQty: number, platform = createTestPlatform()) {
  const app = await renderCashier(seedCanteen, platform);
  await addProduct('Teh Botol', teaQty);
  await pressButton('Cash');
  await screen.findByRole('button', {name: 'Confirm payment', disabled: false});
  return app;
}

export function findTile(productName: string) {
  return screen.findByLabelText(`${productName}, Rp`, {exact: false});
}

/** The list recycles its views, so their order in the tree is not their order on the screen. */
export function getTileOrder(): string[] {
  const list = screen.UNSAFE_getByProps({'aria-label': 'Products for sale'});
  return list.props.data.map((product: Product) => product.name);
}

export async function addProduct(productName: string, qty = 1): Promise<void> {
  for (let pressCount = 0; pressCount < qty; pressCount++) {
    await fireEventAsync.press(await findTile(productName));
  }
}

/** `summary` is such as `2 items, Rp8,000`. */
export function findCartSummary(summary: string) {
  return screen.findByLabelText(`Open cart, ${summary}`);
}

/** The open cart sheet repeats the buttons of the cart bar, and comes after it in the tree. */
export async function pressCartSheetButton(name: string): Promise<void> {
  const buttons = await screen.findAllByRole('button', {name});
  await fireEventAsync.press(buttons[buttons.length - 1]);
}

export async function countSales({db}: ServiceContext): Promise<number> {
  return (await db.all('SELECT id FROM Sale')).length;
}
