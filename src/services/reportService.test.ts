import {createTestContext} from '../../test/helpers/createTestContext';
import {createTestProduct, createTestSale, createTestStudent} from '../../test/helpers/factories';
import {findInvariantViolations} from '../../test/helpers/findInvariantViolations';
import {adjustBalance, topUpBalance} from './balanceService';
import {getDailyReport, getMonthlyReport} from './reportService';

/** Local times around midnight, two month ends and a leap day. */
const LOCAL_TIMES = [
  '2028-01-31T23:59:59',
  '2028-02-01T00:00:00',
  '2028-02-28T06:59:59',
  '2028-02-28T23:59:59',
  '2028-02-29T00:00:00',
  '2028-02-29T00:30:00',
  '2028-02-29T08:15:00',
  '2028-02-29T23:59:59',
  '2028-03-01T00:00:00',
];
const DAYS = [...new Set(LOCAL_TIMES.map(time => time.slice(0, 10)))];

const sumBy = (rows, getValue) => rows.reduce((sum, row) => sum + getValue(row), 0);

/** Returns a log of its own inputs, so that the expected figures use no query of the app. */
async function seedHistory(context, utcOffset) {
  const student = await createTestStudent(context);
  const products = [];
  for (const [name, price] of [
    ['Bakso', 8_000],
    ['Cilok', 3_000],
    ['Donat', 2_500],
  ]) {
    products.push(await createTestProduct(context, {name, price, stock: 500}));
  }
  const events = [];
  for (const [index, time] of LOCAL_TIMES.entries()) {
    context.clock.setTime(time + utcOffset);
    const topUp = {studentId: student.id, amount: 100_000 + index * 1_000, note: null};
    const adjustment = {studentId: student.id, amount: index * 100 - 450, note: 'Correction'};
    const cashItems = products.slice(index % 3).map(product => ({product, qty: index + 1}));
    const balanceItems = [{product: products[index % 2], qty: 2}];
    await topUpBalance(context, topUp);
    await adjustBalance(context, adjustment);
    await createTestSale(context, {items: cashItems, tendered: 200_000});
    await createTestSale(context, {items: balanceItems, student});
    events.push(
      {time, kind: 'topup', amount: topUp.amount},
      {time, kind: 'adjust', amount: adjustment.amount},
      {time, kind: 'cash', items: cashItems},
      {time, kind: 'balance', items: balanceItems},
    );
  }
  return events;
}

function selectEvents(events, timePrefix, kinds) {
  return events.filter(event => event.time.startsWith(timePrefix) && kinds.includes(event.kind));
}

function sumSales(events, timePrefix, methods = ['cash', 'balance']) {
  const sales = selectEvents(events, timePrefix, methods);
  const items = sales.flatMap(sale => sale.items);
  return {saleCount: sales.length, turnover: sumBy(items, item => item.product.price * item.qty)};
}

function sumEntries(events, timePrefix, kind) {
  const entries = selectEvents(events, timePrefix, [kind]);
  return {entryCount: entries.length, amount: sumBy(entries, entry => entry.amount)};
}

function sumProducts(events, timePrefix) {
  const items = selectEvents(events, timePrefix, ['cash', 'balance']).flatMap(sale => sale.items);
  return [...new Set(items.map(item => item.product))]
    .map(({id, name, price}) => {
      const unitCount = sumBy(items, item => (item.product.id === id ? item.qty : 0));
      return {productId: id, name, photoPath: null, unitCount, turnover: unitCount * price};
    })
    .sort((left, right) => right.unitCount - left.unitCount || left.name.localeCompare(right.name));
}

function sumReport(events, timePrefix) {
  const cashSales = sumSales(events, timePrefix, ['cash']);
  const topUps = sumEntries(events, timePrefix, 'topup');
  return {
    ...sumSales(events, timePrefix),
    cashSales,
    balanceSales: sumSales(events, timePrefix, ['balance']),
    topUps,
    adjustments: sumEntries(events, timePrefix, 'adjust'),
    cashReceived: cashSales.turnover + topUps.amount,
    topProducts: sumProducts(events, timePrefix),
  };
}

const padNumber = value => String(value).padStart(2, '0');

describe.each(['+07:00', '+08:00', '+09:00'])('at UTC%s', utcOffset => {
  let context;
  let events;

  beforeEach(async () => {
    context = await createTestContext();
    events = await seedHistory(context, utcOffset);
  });

  it('reports each day as an independent sum does', async () => {
    for (const day of [...DAYS, '2028-02-15']) {
      const hours = Array.from({length: 24}, (_, hour) => ({
        hour,
        ...sumSales(events, `${day}T${padNumber(hour)}`),
      }));

      expect(await getDailyReport(context.db, day)).toEqual({
        day,
        hours,
        ...sumReport(events, day),
      });
    }
  });

  it('reports each month as an independent sum does', async () => {
    const dayCounts = {'2028-01': 31, '2028-02': 29, '2028-03': 31, '2028-04': 30};
    for (const [month, dayCount] of Object.entries(dayCounts)) {
      const days = Array.from({length: dayCount}, (_, index) => {
        const day = `${month}-${padNumber(index + 1)}`;
        return {day, ...sumSales(events, day)};
      });

      const report = await getMonthlyReport(context.db, month);

      expect(report).toEqual({month, days, ...sumReport(events, month)});
    }
  });

  it('keeps the summaries equal to the history tables', async () => {
    expect(await findInvariantViolations(context.db)).toEqual([]);
  });
});

it('limits the top products to the ten best sellers', async () => {
  const context = await createTestContext();
  const items = [];
  for (let qty = 1; qty <= 12; qty += 1) {
    items.push({product: await createTestProduct(context, {stock: qty}), qty});
  }
  await createTestSale(context, {items});

  const {topProducts} = await getDailyReport(context.db, '2027-01-10');

  expect(topProducts.map(product => product.unitCount)).toEqual([12, 11, 10, 9, 8, 7, 6, 5, 4, 3]);
});
