import type {Product} from './entities';

export interface SalesTotals {
  turnover: number;
  saleCount: number;
}

export interface HourlyTotals extends SalesTotals {
  hour: number;
}

export interface DailyTotals extends SalesTotals {
  day: string;
}

export interface BalanceTotals {
  entryCount: number;
  /** The net amount, which can be negative for adjustments. */
  amount: number;
}

/** `name` and `photoPath` are the product's current values. */
export interface TopProduct {
  productId: number;
  name: string;
  photoPath: string | null;
  unitCount: number;
  turnover: number;
}

/** The figures common to both reports. Top-ups and adjustments are never part of `turnover`. */
export interface ReportSummary extends SalesTotals {
  cashSales: SalesTotals;
  balanceSales: SalesTotals;
  topUps: BalanceTotals;
  adjustments: BalanceTotals;
  /** Cash sales plus top-ups. */
  cashReceived: number;
  /** At most ten products, by units sold, descending. */
  topProducts: TopProduct[];
}

export interface DailyReport extends ReportSummary {
  day: string;
  /** All 24 hours, including those without sales. */
  hours: HourlyTotals[];
}

export interface MonthlyReport extends ReportSummary {
  month: string;
  /** Every day of the month, including those without sales. */
  days: DailyTotals[];
}

export interface DashboardSummary extends SalesTotals {
  day: string;
  /** All 24 hours, including those without sales. */
  hours: HourlyTotals[];
  activeStudentCount: number;
  activeProductCount: number;
  lowStockProducts: Product[];
  firstSteps: {hasProduct: boolean; hasStock: boolean; hasStudent: boolean; hasBackup: boolean};
}
