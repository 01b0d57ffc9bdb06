import {createTestContext} from '../../test/helpers/createTestContext';
import {createTestProduct, createTestSale, createTestStudent} from '../../test/helpers/factories';
import {PAGE_SIZE} from '../database/rows';
import {NotFoundError} from '../models/errors';
import {getFilterTotals, getSaleDetail, listSales} from './historyService';

const ALL_SALES = {range: null, method: null, receiptPrefix: ''};
const PRICE = 4_000;

let context;
let product;
let student;

beforeEach(async () => {
  context = await createTestContext();
  product = await createTestProduct(context, {price: PRICE, stock: 1_000});
  student = await createTestStudent(context, {name: 'Hasan', balance: 100_000});
});

function completeSaleAt(localTime, options = {}) {
  context.clock.setTime(`${localTime}+07:00`);
  return createTestSale(context, {items: [{product}], ...options});
}

describe('filters', () => {
  const JULY_31 = {firstDay: '2026-07-31', lastDay: '2026-07-31'};
  const AUGUST = {firstDay: '2026-08-01', lastDay: '2026-08-31'};

  beforeEach(async () => {
    await completeSaleAt('2026-07-31T23:59:59');
    await completeSaleAt('2026-08-01T00:00:00');
    await completeSaleAt('2026-08-01T09:00:00', {student});
    await completeSaleAt('2026-08-10T09:00:00', {student});
  });

  it.each([
    [{}, ['20260810-0001', '20260801-0002', '20260801-0001', '20260731-0001']],
    [{range: JULY_31}, ['20260731-0001']],
    [{range: AUGUST, method: 'cash'}, ['20260801-0001']],
    [{method: 'balance'}, ['20260810-0001', '20260801-0002']],
    [{receiptPrefix: '202607'}, ['20260731-0001']],
    [{receiptPrefix: '2026080'}, ['20260801-0002', '20260801-0001']],
    [{receiptPrefix: '20260801-'}, ['20260801-0002', '20260801-0001']],
    [{receiptPrefix: '20260801-000', method: 'cash'}, ['20260801-0001']],
    [{receiptPrefix: '20260801-0002'}, ['20260801-0002']],
    [{receiptPrefix: ' 202608010002 '}, ['20260801-0002']],
    [{receiptPrefix: '20260801-1'}, []],
    [{receiptPrefix: '20260801-0002', range: JULY_31}, []],
    [{receiptPrefix: '20260731', range: AUGUST}, []],
    [{receiptPrefix: '%'}, []],
    [{receiptPrefix: '2026080_'}, []],
    [{receiptPrefix: "'"}, []],
  ])('lists and totals the sales that match %j', async (fields, expected) => {
    const filter = {...ALL_SALES, ...fields};

    const page = await listSales(context.db, filter, null);

    expect(page.items.map(sale => sale.receiptNo)).toEqual(expected);
    expect(await getFilterTotals(context.db, filter)).toEqual({
      saleCount: expected.length,
      turnover: expected.length * PRICE,
    });
  });
});

describe('getFilterTotals over several months', () => {
  beforeEach(async () => {
    for (const day of ['2026-11-10', '2026-11-20', '2026-12-15', '2027-01-10', '2027-01-20']) {
      await completeSaleAt(`${day}T09:00:00`);
      await completeSaleAt(`${day}T09:00:00`);
      await completeSaleAt(`${day}T10:00:00`, {student});
    }
  });

  it.each([
    ['2026-11-20', '2027-01-10', null, 9],
    ['2026-11-20', '2027-01-10', 'balance', 3],
    ['2026-11-11', '2026-12-14', null, 3],
    ['2026-11-10', '2026-11-19', null, 3],
    ['2026-10-31', '2027-02-01', 'cash', 10],
  ])('counts each sale once from %s to %s, method %s', async (firstDay, lastDay, method, count) => {
    const filter = {...ALL_SALES, range: {firstDay, lastDay}, method};

    const totals = await getFilterTotals(context.db, filter);

    expect(totals).toEqual({saleCount: count, turnover: count * PRICE});
  });
});

describe('listSales', () => {
  it('includes the unit count and the student name', async () => {
    await completeSaleAt('2026-08-01T09:00:00');
    await completeSaleAt('2026-08-01T09:01:00', {items: [{product, qty: 3}], student});

    expect((await listSales(context.db, ALL_SALES, null)).items).toMatchObject([
      {unitCount: 3, studentName: 'Hasan'},
      {unitCount: 1, studentName: null},
    ]);
  });

  it('pages in calendar order after the clock was set back', async () => {
    for (let index = 0; index <= PAGE_SIZE; index += 1) {
      await completeSaleAt('2026-08-02T09:00:00');
    }
    await completeSaleAt('2026-08-01T09:00:00');
    const {nextCursor} = await listSales(context.db, ALL_SALES, null);

    expect(await listSales(context.db, ALL_SALES, nextCursor)).toMatchObject({
      items: [{receiptNo: '20260802-0001'}, {receiptNo: '20260801-0001'}],
      nextCursor: null,
    });
  });
});

describe('getSaleDetail', () => {
  it('shows the balance as it was directly after the sale', async () => {
    const sale = await completeSaleAt('2026-08-01T09:00:00', {student});
    await completeSaleAt('2026-08-01T10:00:00', {student});

    const detail = await getSaleDetail(context.db, sale.id);

    expect(detail.payment).toMatchObject({student: {name: 'Hasan'}, balanceAfter: 96_000});
    expect(detail).toEqual(sale);
  });

  it('keeps the items in cart order', async () => {
    const donut = await createTestProduct(context, {name: 'Donat', stock: 1});
    const sale = await createTestSale(context, {items: [{product: donut}, {product}]});

    const {items} = await getSaleDetail(context.db, sale.id);

    expect(items.map(item => item.productId)).toEqual([donut.id, product.id]);
  });

  it('rejects a missing sale', async () => {
    await expect(getSaleDetail(context.db, 9)).rejects.toThrow(NotFoundError);
  });
});
