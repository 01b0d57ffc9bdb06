/** Creates rows through the real services. Uses no Jest global, so that any seed can import it. */
import {DEMO_PASSWORD} from '../../dev/demoPassword';
import {getRequiredRow} from '../../src/database/db';
import type {Product, SaleDetail, School, Student} from '../../src/models/entities';
import {DEFAULT_LOW_STOCK_THRESHOLD} from '../../src/models/limits';
import type {ProductInput} from '../../src/models/schemas/product';
import type {SaleInput} from '../../src/models/schemas/sale';
import type {SchoolSetupInput} from '../../src/models/schemas/school';
import type {StudentInput} from '../../src/models/schemas/student';
import {topUpBalance} from '../../src/services/balanceService';
import {createCardPayloads} from '../../src/services/cardService';
import {createProduct, getProduct} from '../../src/services/productService';
import {completeSale} from '../../src/services/saleService';
import {createSchool} from '../../src/services/schoolService';
import type {ServiceContext} from '../../src/services/serviceContext';
import {recordStockMovement} from '../../src/services/stockService';
import {createStudent, updateStudent} from '../../src/services/studentService';

const FIRST_STUDENT_NO = 240_001;

export interface TestSaleOptions {
  /** `qty` defaults to 1. */
  items: {product: Product; qty?: number}[];
  /** Pays from this student's balance instead of in cash. */
  student?: Student;
  /** Defaults to the exact amount. */
  tendered?: number;
}

export function createTestSchool(
  context: ServiceContext,
  overrides: Partial<SchoolSetupInput> = {},
): Promise<School> {
  return createSchool(context, {
    name: 'Pondok Pesantren Al-Hikmah',
    logo: null,
    password: DEMO_PASSWORD,
    lowStockDefault: DEFAULT_LOW_STOCK_THRESHOLD,
    ...overrides,
  });
}

export function buildProductInput(overrides: Partial<ProductInput> = {}): ProductInput {
  return {
    name: 'Teh Botol',
    price: 4_000,
    barcode: null,
    photo: null,
    lowStockThreshold: null,
    active: true,
    ...overrides,
  };
}

/** `stock` defaults to 0, which leaves the product without history. */
export async function createTestProduct(
  context: ServiceContext,
  {stock = 0, ...overrides}: Partial<ProductInput> & {stock?: number} = {},
): Promise<Product> {
  const {id} = await createProduct(context, buildProductInput(overrides));
  if (stock > 0) {
    await recordStockMovement(context, {productId: id, direction: 'in', qty: stock, note: null});
  }
  return getProduct(context.db, id);
}

export function buildStudentInput(overrides: Partial<StudentInput> = {}): StudentInput {
  return {
    studentNo: String(FIRST_STUDENT_NO),
    name: 'Ahmad Fauzi',
    className: '8A',
    active: true,
    ...overrides,
  };
}

/** `balance` is one top-up and defaults to 0. `studentNo` defaults to 240001, 240002 and so on. */
export async function createTestStudent(
  context: ServiceContext,
  {balance = 0, ...overrides}: Partial<StudentInput> & {balance?: number} = {},
): Promise<Student> {
  const {lastId} = await getRequiredRow<{lastId: number}>(
    context.db,
    'SELECT coalesce(max(id), 0) AS lastId FROM Student',
  );
  const input = buildStudentInput({studentNo: String(FIRST_STUDENT_NO + lastId), ...overrides});
  // Only an active student can be topped up, so `active` is applied last.
  const {id} = await createStudent(context, {...input, active: true});
  if (balance > 0) {
    await topUpBalance(context, {studentId: id, amount: balance, note: null});
  }
  return updateStudent(context, id, input);
}

/** Returns the text of the student's QR code. */
export async function createTestCard(context: ServiceContext, student: Student): Promise<string> {
  const [card] = await createCardPayloads(context, [student]);
  if (!card) {
    throw new Error(`Expected one card for student ${student.id} but received none`);
  }
  return card.payload;
}

export function buildSaleInput({items, student, tendered}: TestSaleOptions): SaleInput {
  const expectedTotal = items.reduce((sum, {product, qty = 1}) => sum + product.price * qty, 0);
  return {
    lines: items.map(({product, qty = 1}) => ({productId: product.id, qty})),
    expectedTotal,
    payment: student
      ? {method: 'balance', studentId: student.id}
      : {method: 'cash', tendered: tendered ?? expectedTotal},
  };
}

export function createTestSale(
  context: ServiceContext,
  options: TestSaleOptions,
): Promise<SaleDetail> {
  return completeSale(context, buildSaleInput(options));
}
