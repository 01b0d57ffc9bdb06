/** Connects the model's writes and state to the real services and database. */
import type {Queryable} from '../../../src/database/db';
import {adjustBalance, topUpBalance} from '../../../src/services/balanceService';
import {
  deleteOrDeactivateProduct,
  listProducts,
  updateProduct,
} from '../../../src/services/productService';
import {completeSale} from '../../../src/services/saleService';
import type {ServiceContext} from '../../../src/services/serviceContext';
import {recordStockMovement} from '../../../src/services/stockService';
import {
  deleteOrDeactivateStudent,
  listStudents,
  updateStudent,
} from '../../../src/services/studentService';
import {buildProductInput, buildStudentInput} from '../../helpers/factories';
import {calculateTotal, type CanteenModel, type Write} from './canteenModel';

export function performWrite(
  context: ServiceContext,
  write: Write,
  displayedModel: CanteenModel,
): Promise<unknown> {
  switch (write.type) {
    case 'sale': {
      const {lines, studentId, cashSurplus} = write;
      const expectedTotal = calculateTotal(displayedModel, write);
      const payment =
        studentId === null
          ? ({method: 'cash', tendered: expectedTotal + cashSurplus} as const)
          : ({method: 'balance', studentId} as const);
      return completeSale(context, {lines, expectedTotal, payment});
    }
    case 'topUp':
      return topUpBalance(context, {...write, note: null});
    case 'adjustment':
      return adjustBalance(context, {...write, note: 'Correction'});
    case 'stockMovement':
      return recordStockMovement(context, {...write, note: null});
    case 'priceEdit':
      return updateProduct(context, write.productId, buildProductInput({price: write.price}));
    case 'productDeactivation':
      return deleteOrDeactivateProduct(context, write.productId);
    case 'studentDeactivation':
      return deleteOrDeactivateStudent(context, write.studentId);
    case 'studentActivation': {
      const input = buildStudentInput({studentNo: `S${write.studentId}`});
      return updateStudent(context, write.studentId, input);
    }
  }
}

export async function readModel(db: Queryable): Promise<CanteenModel> {
  const products = await listProducts(db);
  const students = await listStudents(db);
  return {
    products: Object.fromEntries(
      products.map(({id, price, stock, active}) => [id, {price, stock, active}]),
    ),
    students: Object.fromEntries(students.map(({id, balance, active}) => [id, {balance, active}])),
    sales: await db.all('SELECT total, studentId FROM Sale ORDER BY id'),
  };
}
