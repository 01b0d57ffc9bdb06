import {createTestContext} from '../../test/helpers/createTestContext';
import {createTestProduct, createTestSale} from '../../test/helpers/factories';
import {getProductRanking, sortProductsByRanking} from './rankingService';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function sellNewProduct({name, qty, day = '2027-01-30', price = 1_000}) {
  context.clock.setTime(`${day}T10:00:00+07:00`);
  const product = await createTestProduct(context, {name, price, stock: qty});
  await createTestSale(context, {items: [{product, qty}]});
  return product.id;
}

it('ranks by units sold, not by turnover', async () => {
  const expensiveId = await sellNewProduct({name: 'Bakso', qty: 2, price: 8_000});
  const cheapId = await sellNewProduct({name: 'Cireng', qty: 3});

  expect(await getProductRanking(context.db, '2027-01-30')).toEqual([cheapId, expensiveId]);
});

it('breaks a tie by name', async () => {
  const laterId = await sellNewProduct({name: 'Risol', qty: 2});
  const earlierId = await sellNewProduct({name: 'donat', qty: 2});

  expect(await getProductRanking(context.db, '2027-01-30')).toEqual([earlierId, laterId]);
});

it('counts 30 days, including today', async () => {
  await sellNewProduct({name: 'Risol', qty: 9, day: '2026-12-31'});
  const includedId = await sellNewProduct({name: 'Donat', qty: 1, day: '2027-01-01'});

  expect(await getProductRanking(context.db, '2027-01-30')).toEqual([includedId]);
});

it('sorts unranked products by name after the ranked ones', () => {
  const products = ['Risol', 'Bakwan', 'Teh', 'Sosis'].map((name, id) => ({id, name}));

  const sorted = sortProductsByRanking(products, [2, 99, 3]);

  expect(sorted.map(product => product.name)).toEqual(['Teh', 'Sosis', 'Bakwan', 'Risol']);
});
