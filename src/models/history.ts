import type {DayRange} from '../utils/calendar';
import type {BalanceEntry, PaymentMethod, Sale, StockMovement} from './entities';

/** A sale must satisfy every field. A null field or an empty prefix matches all sales. */
export interface SaleFilter {
  range: DayRange | null;
  method: PaymentMethod | null;
  receiptPrefix: string;
}

export interface SaleCursor {
  day: string;
  sequence: number;
}

export interface SaleListItem extends Sale, SaleCursor {
  unitCount: number;
  /** Null for a cash sale. */
  studentName: string | null;
}

export interface StockHistoryEntry extends StockMovement {
  receiptNo: string | null;
}

export interface LedgerEntry extends BalanceEntry {
  receiptNo: string | null;
}
