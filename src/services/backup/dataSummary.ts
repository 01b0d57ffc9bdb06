import {getRequiredRow, type Queryable} from '../../database/db';

export interface DataSummary {
  schoolName: string;
  /** Identifies the school across devices and renames. */
  schoolCreatedAt: string;
  logoPath: string | null;
  lastSaleAt: string | null;
  saleCount: number;
  topUpCount: number;
  studentCount: number;
  productCount: number;
  totalBalance: number;
}

/** Includes inactive students and products. Scans no history table. */
export function getDataSummary(db: Queryable): Promise<DataSummary> {
  return getRequiredRow<DataSummary>(
    db,
    `SELECT name AS schoolName, createdAt AS schoolCreatedAt, logoPath, saleCount, topUpCount,
       (SELECT createdAt FROM Sale WHERE id = (SELECT max(id) FROM Sale)) AS lastSaleAt,
       (SELECT count(*) FROM Student) AS studentCount,
       (SELECT count(*) FROM Product) AS productCount,
       (SELECT coalesce(sum(balance), 0) FROM Student) AS totalBalance
     FROM School, ChangeCounter`,
  );
}
