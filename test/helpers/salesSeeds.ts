/** Sales histories for the Dashboard, History and Reports. Today is the test clock's 10 January. */
import {adjustBalance} from '../../src/services/balanceService';
import {updateSchoolProfile} from '../../src/services/schoolService';
import {TEST_TIMESTAMP} from '../platform/testClock';
import {createTestProduct, createTestSale, createTestStudent} from './factories';
import type {Seed} from './seed';

const LONG_NAME =
  'Muhammad Abdurrahman Al-Fatih Syarif Hidayatullah bin Abdul Qadir Al-Jailani Nur';

/**
 * | Receipt       | Time     | Payment | Total  | Balance after |
 * | ------------- | -------- | ------- | ------ | ------------- |
 * | 20261231-0001 | 10:00    | Cash    | 20,000 |               |
 * | 20270109-0001 | 23:59:59 | Cash    |  4,000 |               |
 * | 20270110-0001 | 00:00:00 | Cash    |  8,000 |               |
 * | 20270110-0002 | 07:30    | Balance | 12,000 | 38,000        |
 * | 20270110-0003 | 09:15    | Balance |  6,000 | 32,000        |
 *
 * Today also has a top-up of 50,000 before the balance sales and an adjustment of −1,500 after.
 */
export const seedThreeDays: Seed<void> = async context => {
  const {clock} = context;
  const tea = await createTestProduct(context, {name: 'Teh Botol', price: 4_000, stock: 50});
  const rice = await createTestProduct(context, {name: 'Nasi Kuning', price: 6_000, stock: 50});

  clock.setTime('2026-12-31T10:00:00+07:00');
  await createTestSale(context, {items: [{product: tea, qty: 5}]});
  clock.setTime('2027-01-09T23:59:59+07:00');
  await createTestSale(context, {items: [{product: tea}]});
  clock.setTime('2027-01-10T00:00:00+07:00');
  await createTestSale(context, {items: [{product: tea, qty: 2}], tendered: 10_000});
  clock.setTime('2027-01-10T07:30:00+07:00');
  const student = await createTestStudent(context, {name: 'Ahmad Fauzi', balance: 50_000});
  await createTestSale(context, {items: [{product: tea, qty: 3}], student});
  clock.setTime('2027-01-10T09:15:00+07:00');
  await createTestSale(context, {items: [{product: rice}], student});
  await adjustBalance(context, {studentId: student.id, amount: -1_500, note: 'Typing mistake'});
  clock.setTime(TEST_TIMESTAMP);
};

export const seedSingleSale: Seed<void> = async context => {
  const product = await createTestProduct(context, {stock: 20});
  await createTestSale(context, {items: [{product}]});
};

/** Nine-digit totals and 80-character names. Receipt 20270110-0002 is the balance sale. */
export const seedLargeTotals: Seed<void> = async context => {
  await updateSchoolProfile(context, {name: LONG_NAME, logo: null});
  const product = await createTestProduct(context, {name: LONG_NAME, price: 9_876_500, stock: 92});
  const student = await createTestStudent(context, {name: LONG_NAME, balance: 10_000_000});
  for (let index = 0; index < 11; index++) {
    await adjustBalance(context, {studentId: student.id, amount: 10_000_000, note: 'Scholarship'});
  }
  await createTestSale(context, {items: [{product, qty: 78}]});
  await createTestSale(context, {items: [{product, qty: 12}], student});
};

/** Creates "Product 001", "Product 002" and so on, all sold out. */
export function createLowStockSeed(productCount: number): Seed<void> {
  return async context => {
    for (let index = 1; index <= productCount; index++) {
      await createTestProduct(context, {name: `Product ${String(index).padStart(3, '0')}`});
    }
  };
}
