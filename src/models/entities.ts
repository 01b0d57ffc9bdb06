/**
 * Money is an integer in rupiah. A timestamp is local ISO-8601 with its offset, and a day is
 * `YYYY-MM-DD`. Image paths are relative to the data directory: `images/<sha256>.<extension>`.
 */

/** Excludes the password hash and the card key, which stay inside their services. */
export interface School {
  name: string;
  logoPath: string | null;
  lowStockDefault: number;
  lastBackupAt: string | null;
  createdAt: string;
}

export interface Product {
  id: number;
  name: string;
  price: number;
  stock: number;
  barcode: string | null;
  photoPath: string | null;
  lowStockThreshold: number | null;
  active: boolean;
  createdAt: string;
  updatedAt: string;
}

export interface StockMovement {
  id: number;
  productId: number;
  direction: 'in' | 'out' | 'sale';
  qty: number;
  note: string | null;
  saleId: number | null;
  createdAt: string;
}

export interface Student {
  id: number;
  studentNo: string;
  name: string;
  className: string | null;
  balance: number;
  cardSerial: number;
  active: boolean;
  createdAt: string;
}

export interface BalanceEntry {
  id: number;
  studentId: number;
  type: 'topup' | 'purchase' | 'adjust';
  amount: number;
  balanceAfter: number;
  saleId: number | null;
  note: string | null;
  createdAt: string;
}

export type PaymentMethod = 'cash' | 'balance';

export interface Sale {
  id: number;
  receiptNo: string;
  method: PaymentMethod;
  total: number;
  createdAt: string;
}

export interface SaleItem {
  productId: number;
  productName: string;
  unitPrice: number;
  qty: number;
  lineTotal: number;
}

export type SalePayment =
  | {method: 'cash'; tendered: number; change: number}
  | {
      method: 'balance';
      student: Pick<Student, 'id' | 'studentNo' | 'name' | 'className'>;
      /** The balance directly after this sale. */
      balanceAfter: number;
    };

export interface SaleDetail extends Sale {
  items: SaleItem[];
  payment: SalePayment;
}

export interface CartLine {
  productId: number;
  qty: number;
}

/** One page of a keyset-paginated list. `nextCursor` is null on the last page. */
export interface Page<Item, Cursor> {
  items: Item[];
  nextCursor: Cursor | null;
}

/** A product or a student with history is deactivated instead of deleted. */
export type RemovalOutcome = 'deleted' | 'deactivated';
