import {adjustBalance, topUpBalance} from '../../src/services/balanceService';
import {completeSale} from '../../src/services/saleService';
import type {ServiceContext} from '../../src/services/serviceContext';
import {recordStockMovement} from '../../src/services/stockService';
import {getStudent} from '../../src/services/studentService';
import type {PlannedSale} from './planSales';
import type {Random} from './random';

export interface DemoContext extends ServiceContext {
  random: Random;
  /** Sets the clock to the local `time` (`HH:MM:SS`) of `day`. */
  setLocalTime(day: string, time: string): void;
}

const BANKNOTES = [2000, 5000, 10_000, 20_000, 50_000, 100_000];
const TOP_UP_AMOUNTS = [50_000, 50_000, 100_000, 150_000];
const TOP_UP_NOTES = [null, null, 'Uang saku', 'Kiriman orang tua', 'Transfer wali santri'];
const ADJUSTMENT_DAY_FRACTION = 0.15;

function sumByKey(entries: [key: number, amount: number][]): Map<number, number> {
  const sums = new Map<number, number>();
  entries.forEach(([key, amount]) => sums.set(key, (sums.get(key) ?? 0) + amount));
  return sums;
}

/** Delivers exactly what the day sells, so every product ends the day with its opening stock. */
async function deliverStock(context: DemoContext, sales: PlannedSale[]): Promise<void> {
  const lines = sales.flatMap(sale => sale.lines);
  for (const [productId, qty] of sumByKey(lines.map(line => [line.product.id, line.qty]))) {
    await recordStockMovement(context, {productId, direction: 'in', qty, note: 'Kiriman pagi'});
  }
}

async function topUpShortBalances(context: DemoContext, sales: PlannedSale[]): Promise<void> {
  const {db, random} = context;
  const spending = sumByKey(
    sales.flatMap(({student, total}) => (student ? [[student.id, total]] : [])),
  );
  for (const [studentId, total] of spending) {
    while ((await getStudent(db, studentId)).balance < total) {
      const amount = random.pickItem(TOP_UP_AMOUNTS);
      await topUpBalance(context, {studentId, amount, note: random.pickItem(TOP_UP_NOTES)});
    }
  }
}

async function recordSale(context: DemoContext, sale: PlannedSale): Promise<void> {
  const {lines, total, student} = sale;
  const banknotes = BANKNOTES.filter(banknote => banknote >= total).slice(0, 2);
  await completeSale(context, {
    lines: lines.map(({product, qty}) => ({productId: product.id, qty})),
    expectedTotal: total,
    payment: student
      ? {method: 'balance', studentId: student.id}
      : {method: 'cash', tendered: context.random.pickItem([total, ...banknotes])},
  });
}

export async function recordDay(
  context: DemoContext,
  day: string,
  sales: PlannedSale[],
): Promise<void> {
  context.setLocalTime(day, '05:40:00');
  await deliverStock(context, sales);
  context.setLocalTime(day, '05:55:00');
  await topUpShortBalances(context, sales);
  for (const sale of sales) {
    context.setLocalTime(day, sale.time);
    await recordSale(context, sale);
  }
  const lastBalanceSale = sales.findLast(sale => sale.student);
  if (lastBalanceSale?.student && context.random.getFraction() < ADJUSTMENT_DAY_FRACTION) {
    const {student, total} = lastBalanceSale;
    await adjustBalance(context, {studentId: student.id, amount: total, note: 'Salah scan kartu'});
  }
}
