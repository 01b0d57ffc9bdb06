import {createTestContext} from '../../test/helpers/createTestContext';
import {
  buildProductInput,
  createTestProduct,
  createTestSale,
  createTestStudent,
} from '../../test/helpers/factories';
import {findInvariantViolations} from '../../test/helpers/findInvariantViolations';
import {listLedgerEntries} from './balanceService';
import {getSaleDetail} from './historyService';
import {getProduct, updateProduct} from './productService';
import {getMonthlyReport} from './reportService';
import {getStudent} from './studentService';

let context;
let tea;

beforeEach(async () => {
  context = await createTestContext();
  tea = await createTestProduct(context, {name: 'Teh Botol', price: 4_000, stock: 10});
});

describe('completeSale', () => {
  it('returns the receipt of a cash sale', async () => {
    const sale = await createTestSale(context, {items: [{product: tea, qty: 4}], tendered: 20_000});

    expect(sale).toEqual({
      id: 1,
      receiptNo: '20270110-0001',
      method: 'cash',
      total: 16_000,
      createdAt: '2027-01-10T09:41:07+07:00',
      items: [
        {productId: tea.id, productName: 'Teh Botol', unitPrice: 4_000, qty: 4, lineTotal: 16_000},
      ],
      payment: {method: 'cash', tendered: 20_000, change: 4_000},
    });
  });

  it('reduces the stock of each line', async () => {
    const donut = await createTestProduct(context, {name: 'Donat', stock: 3});

    await createTestSale(context, {
      items: [
        {product: tea, qty: 2},
        {product: donut, qty: 3},
      ],
    });

    expect(await getProduct(context.db, tea.id)).toMatchObject({stock: 8});
    expect(await getProduct(context.db, donut.id)).toMatchObject({stock: 0});
  });

  it('charges a balance through a purchase entry', async () => {
    const student = await createTestStudent(context, {balance: 20_000});

    await createTestSale(context, {items: [{product: tea, qty: 3}], student});

    const ledger = await listLedgerEntries(context.db, student.id, null);
    expect(ledger.items).toMatchObject([
      {type: 'purchase', amount: -12_000, balanceAfter: 8_000, receiptNo: '20270110-0001'},
      {type: 'topup', amount: 20_000, balanceAfter: 20_000, receiptNo: null},
    ]);
  });

  it('accepts a total equal to the balance', async () => {
    const student = await createTestStudent(context, {balance: 4_000});

    await createTestSale(context, {items: [{product: tea}], student});

    expect(await getStudent(context.db, student.id)).toMatchObject({balance: 0});
  });

  it('keeps the sold name and price after the product is edited', async () => {
    const sale = await createTestSale(context, {items: [{product: tea}]});

    await updateProduct(context, tea.id, buildProductInput({name: 'Teh Kotak', price: 5_000}));

    expect(await getSaleDetail(context.db, sale.id)).toEqual(sale);
  });

  it.each(['Jus 100% <Jeruk> & Es', `Kue "Ma'ruf" \\ 🍩`, '123'])(
    'stores the product name %s literally',
    async name => {
      const product = await createTestProduct(context, {name, stock: 1});

      const sale = await createTestSale(context, {items: [{product}]});

      expect((await getSaleDetail(context.db, sale.id)).items[0].productName).toBe(name);
    },
  );

  it('records a total above the 32-bit range', async () => {
    const product = await createTestProduct(context, {price: 10_000_000, stock: 100_000});

    const sale = await createTestSale(context, {items: [{product, qty: 100_000}]});

    expect(await getSaleDetail(context.db, sale.id)).toMatchObject({total: 1e12});
  });

  it('keeps the invariants across concurrent sales', async () => {
    const student = await createTestStudent(context, {balance: 20_000});
    const items = [{product: tea, qty: 2}];

    await Promise.all([
      createTestSale(context, {items}),
      createTestSale(context, {items, student}),
      createTestSale(context, {items}),
      createTestSale(context, {items, student}),
    ]);

    expect(await findInvariantViolations(context.db)).toEqual([]);
  });
});

describe('receipt numbers', () => {
  async function completeSaleAt(timestamp) {
    context.clock.setTime(timestamp);
    return (await createTestSale(context, {items: [{product: tea}]})).receiptNo;
  }

  it('counts per day', async () => {
    expect(await completeSaleAt('2026-07-31T23:59:58+07:00')).toBe('20260731-0001');
    expect(await completeSaleAt('2026-07-31T23:59:59+07:00')).toBe('20260731-0002');
    expect(await completeSaleAt('2026-08-01T00:00:00+07:00')).toBe('20260801-0001');
  });

  it('uses the local day when the UTC day is the previous one', async () => {
    expect(await completeSaleAt('2026-08-01T05:30:00+07:00')).toBe('20260801-0001');
    expect(await getMonthlyReport(context.db, '2026-08')).toMatchObject({saleCount: 1});
  });

  it('stays unique when the clock is set back a day', async () => {
    await completeSaleAt('2026-08-01T10:00:00+07:00');
    await completeSaleAt('2026-08-02T10:00:00+07:00');

    expect(await completeSaleAt('2026-08-01T10:00:00+07:00')).toBe('20260801-0002');
  });

  it('continues past 9,999 sales in a day', async () => {
    const timestamp = '2026-08-01T10:00:00+07:00';
    await completeSaleAt(timestamp);
    await context.db.run("UPDATE Sale SET sequence = 9999, receiptNo = '20260801-9999'");

    expect(await completeSaleAt(timestamp)).toBe('20260801-10000');
    expect(await completeSaleAt(timestamp)).toBe('20260801-10001');
  });
});
