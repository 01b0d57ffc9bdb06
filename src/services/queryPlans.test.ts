import {createTestContext} from '../../test/helpers/createTestContext';
import {
  createTestCard,
  createTestProduct,
  createTestSale,
  createTestSchool,
  createTestStudent,
} from '../../test/helpers/factories';
import {getBackupStatus} from './backup/backupStatus';
import {compareData} from './backup/compareData';
import {adjustBalance, listLedgerEntries, topUpBalance} from './balanceService';
import {resolveCard} from './cardService';
import {getCatalog} from './catalog';
import {getDashboardSummary} from './dashboardService';
import {getFilterTotals, getSaleDetail, listSales} from './historyService';
import {
  deleteOrDeactivateProduct,
  findProductByBarcode,
  getProduct,
  hasProductHistory,
} from './productService';
import {getProductRanking} from './rankingService';
import {getDailyReport, getMonthlyReport} from './reportService';
import {listStockMovements, recordStockMovement} from './stockService';
import {
  deleteOrDeactivateStudent,
  getStudent,
  getTotalBalance,
  hasStudentHistory,
  listClassNames,
  listStudents,
} from './studentService';

/** The tables that grow with every day of use. */
const HISTORY_TABLE_SCAN_PATTERN =
  /^SCAN (Sale|SaleItem|StockMovement|BalanceEntry|(Hourly|Daily|Monthly)\w+)\b/;
const DAY = '2027-01-10';
const FILTERS = [
  {range: null, method: null, receiptPrefix: ''},
  {range: {firstDay: '2027-01-01', lastDay: DAY}, method: 'balance', receiptPrefix: '2027'},
  {range: null, method: null, receiptPrefix: '20270110-00'},
  {range: null, method: 'cash', receiptPrefix: '20270110-00'},
];

let context;
let product;
let student;
let sale;

beforeEach(async () => {
  context = await createTestContext();
  await createTestSchool(context);
  product = await createTestProduct(context, {stock: 9});
  student = await createTestStudent(context, {balance: 20_000});
  sale = await createTestSale(context, {items: [{product}], student});
});

/** Returns the query plan steps of every statement that `operation` runs. */
async function listPlanSteps(operation) {
  const steps = [];
  const wrapQueryable = queryable => {
    const wrapMethod = method => async (sql, parameters) => {
      const plan = await queryable.all(`EXPLAIN QUERY PLAN ${sql}`, parameters);
      steps.push(...plan.map(step => step.detail));
      return queryable[method](sql, parameters);
    };
    return {run: wrapMethod('run'), get: wrapMethod('get'), all: wrapMethod('all')};
  };
  const transaction = callback => context.db.transaction(tx => callback(wrapQueryable(tx)));
  await operation({...context, db: {...wrapQueryable(context.db), transaction}});
  expect(steps).not.toEqual([]);
  return steps;
}

const PAGED_READS = {
  'the ledger': ({db}) => listLedgerEntries(db, student.id, 9),
  'the stock history': ({db}) => listStockMovements(db, product.id, 9),
  'the sale list': ({db}) =>
    Promise.all(FILTERS.map(filter => listSales(db, filter, {day: DAY, sequence: 9}))),
};

const OPERATIONS = {
  ...PAGED_READS,
  'the dashboard': ({db}) => getDashboardSummary(db, DAY),
  'the ranking': ({db}) => getProductRanking(db, DAY),
  'the daily report': ({db}) => getDailyReport(db, DAY),
  'the monthly report': ({db}) => getMonthlyReport(db, '2027-01'),
  'the filter totals': ({db}) => Promise.all(FILTERS.map(filter => getFilterTotals(db, filter))),
  'a sale detail': ({db}) => getSaleDetail(db, sale.id),
  'the catalog': ({db}) => getCatalog(db),
  'a product': ({db}) =>
    Promise.all([getProduct(db, product.id), hasProductHistory(db, product.id)]),
  'a barcode': ({db}) => findProductByBarcode(db, '8990000000013'),
  'the student list': ({db}) =>
    Promise.all([listStudents(db), listClassNames(db), getTotalBalance(db)]),
  'a student': ({db}) =>
    Promise.all([getStudent(db, student.id), hasStudentHistory(db, student.id)]),
  'a card': async tracedContext =>
    resolveCard(tracedContext, await createTestCard(tracedContext, student)),
  'the backup status': ({db, clock}) => getBackupStatus(db, clock),
  'the restore comparison': ({db}) => compareData(db, db),
  'a sale': async tracedContext => {
    // The plan of an INSERT into Sale lists a scan of child tables, which SQLite runs only while a
    // foreign key violation is outstanding. This leaves the steps that every sale runs.
    await context.db.run('PRAGMA foreign_keys = OFF');
    await createTestSale(tracedContext, {items: [{product}], student});
  },
  'a top-up': tracedContext =>
    topUpBalance(tracedContext, {studentId: student.id, amount: 1_000, note: null}),
  'an adjustment': tracedContext =>
    adjustBalance(tracedContext, {studentId: student.id, amount: -1_000, note: 'Refund'}),
  'a stock movement': tracedContext =>
    recordStockMovement(tracedContext, {
      productId: product.id,
      direction: 'in',
      qty: 1,
      note: null,
    }),
  'a product deletion': async tracedContext =>
    deleteOrDeactivateProduct(tracedContext, (await createTestProduct(context)).id),
  'a student deletion': async tracedContext =>
    deleteOrDeactivateStudent(tracedContext, (await createTestStudent(context)).id),
};

it.each(Object.entries(OPERATIONS))('scans no history table for %s', async (_, operation) => {
  const steps = await listPlanSteps(operation);

  expect(steps.filter(step => HISTORY_TABLE_SCAN_PATTERN.test(step))).toEqual([]);
});

it.each(Object.entries(PAGED_READS))('reads %s in index order', async (_, operation) => {
  const steps = await listPlanSteps(operation);

  expect(steps.filter(step => step.includes('TEMP B-TREE'))).toEqual([]);
});

it('bounds every read of the sale list by day and cursor', async () => {
  const steps = await listPlanSteps(PAGED_READS['the sale list']);

  expect(steps.filter(step => step.startsWith('SEARCH Sale '))).toEqual(
    FILTERS.map(() => expect.stringContaining('day>? AND (day,sequence)<(?,?)')),
  );
});

it('reads the whole months of the filter totals from MonthlySales', async () => {
  context.clock.setTime('2027-03-10T09:00:00+07:00');
  await createTestSale(context, {items: [{product}]});
  await context.db.run('DELETE FROM HourlySales');

  expect(await getFilterTotals(context.db, FILTERS[0])).toMatchObject({saleCount: 2});
});
