/** The money and stock rules, restated in memory. Imports nothing from the app on purpose. */

/** Keyed by id. */
export interface CanteenModel {
  products: Record<number, {price: number; stock: number; active: boolean}>;
  students: Record<number, {balance: number; active: boolean}>;
  sales: {total: number; studentId: number | null}[];
}

export interface SaleWrite {
  type: 'sale';
  lines: {productId: number; qty: number}[];
  /** Null pays in cash. */
  studentId: number | null;
  /** The cash handed over, minus the total that the cashier saw. */
  cashSurplus: number;
}

export type Write =
  | SaleWrite
  | {type: 'topUp' | 'adjustment'; studentId: number; amount: number}
  | {type: 'stockMovement'; productId: number; direction: 'in' | 'out'; qty: number}
  | {type: 'priceEdit'; productId: number; price: number}
  | {type: 'productDeactivation'; productId: number}
  | {type: 'studentDeactivation' | 'studentActivation'; studentId: number};

export function calculateTotal({products}: CanteenModel, {lines}: SaleWrite): number {
  return lines.reduce((sum, line) => sum + products[line.productId].price * line.qty, 0);
}

function applySale(model: CanteenModel, sale: SaleWrite, displayedTotal: number): boolean {
  const {lines, studentId, cashSurplus} = sale;
  const total = calculateTotal(model, sale);
  const student = studentId === null ? null : model.students[studentId];
  const isAvailable = lines.every(({productId, qty}) => {
    const {active, stock} = model.products[productId];
    return active && stock >= qty;
  });
  const isPaid = student ? student.active && student.balance >= total : cashSurplus >= 0;
  if (!isAvailable || !isPaid || total !== displayedTotal) {
    return false;
  }
  for (const {productId, qty} of lines) {
    model.products[productId].stock -= qty;
  }
  if (student) {
    student.balance -= total;
  }
  model.sales.push({total, studentId});
  return true;
}

function addUnlessNegative<Key extends string>(row: Record<Key, number>, key: Key, delta: number) {
  const isAccepted = row[key] + delta >= 0;
  if (isAccepted) {
    row[key] += delta;
  }
  return isAccepted;
}

/**
 * Changes `model` and returns true, or returns false when the app must refuse `write`.
 * `displayedModel` is what the screen showed, which concurrent writes may have outdated.
 */
export function applyWrite(
  model: CanteenModel,
  write: Write,
  displayedModel: CanteenModel,
): boolean {
  const {products, students} = model;
  switch (write.type) {
    case 'sale':
      return applySale(model, write, calculateTotal(displayedModel, write));
    case 'topUp':
    case 'adjustment': {
      const student = students[write.studentId];
      const isAllowed = student.active || write.type === 'adjustment';
      return isAllowed && addUnlessNegative(student, 'balance', write.amount);
    }
    case 'stockMovement': {
      const delta = write.direction === 'in' ? write.qty : -write.qty;
      return addUnlessNegative(products[write.productId], 'stock', delta);
    }
    case 'priceEdit':
      Object.assign(products[write.productId], {price: write.price, active: true});
      return true;
    case 'productDeactivation':
      products[write.productId].active = false;
      return true;
    case 'studentDeactivation':
    case 'studentActivation':
      students[write.studentId].active = write.type === 'studentActivation';
      return true;
  }
}
