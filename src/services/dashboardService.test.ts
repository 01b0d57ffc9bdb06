import {createTestContext} from '../../test/helpers/createTestContext';
import {
  createTestProduct,
  createTestSale,
  createTestSchool,
  createTestStudent,
} from '../../test/helpers/factories';
import {getDashboardSummary} from './dashboardService';

const TODAY = '2027-01-10';

let context;

beforeEach(async () => {
  context = await createTestContext();
  await createTestSchool(context);
});

it('shows zeros and no completed step on a new install', async () => {
  expect(await getDashboardSummary(context.db, TODAY)).toMatchObject({
    turnover: 0,
    saleCount: 0,
    activeStudentCount: 0,
    activeProductCount: 0,
    lowStockProducts: [],
    firstSteps: {hasProduct: false, hasStock: false, hasStudent: false, hasBackup: false},
  });
});

it("totals only today's sales", async () => {
  const product = await createTestProduct(context, {price: 4_000, stock: 9});
  await createTestSale(context, {items: [{product, qty: 2}]});
  context.clock.setTime('2027-01-09T09:00:00+07:00');
  await createTestSale(context, {items: [{product}]});

  const summary = await getDashboardSummary(context.db, TODAY);

  expect(summary).toMatchObject({turnover: 8_000, saleCount: 1});
  expect(summary.hours[9]).toEqual({hour: 9, turnover: 8_000, saleCount: 1});
});

it('counts only active students and products', async () => {
  for (const active of [true, false]) {
    await createTestProduct(context, {active});
    await createTestStudent(context, {active});
  }

  expect(await getDashboardSummary(context.db, TODAY)).toMatchObject({
    activeStudentCount: 1,
    activeProductCount: 1,
  });
});

it('lists the low-stock products, lowest stock first', async () => {
  await createTestProduct(context, {name: 'Bakwan', stock: 5});
  await createTestProduct(context, {name: 'Cilok', stock: 6});
  await createTestProduct(context, {name: 'Donat', stock: 0});

  const {lowStockProducts} = await getDashboardSummary(context.db, TODAY);

  expect(lowStockProducts.map(product => product.name)).toEqual(['Donat', 'Bakwan']);
});

it('keeps the stock step completed after the stock is sold', async () => {
  const product = await createTestProduct(context, {stock: 1});
  await createTestSale(context, {items: [{product}]});

  const {firstSteps} = await getDashboardSummary(context.db, TODAY);

  expect(firstSteps).toEqual({
    hasProduct: true,
    hasStock: true,
    hasStudent: false,
    hasBackup: false,
  });
});
