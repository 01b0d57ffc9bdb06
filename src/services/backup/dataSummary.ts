import {getRequiredRow, type Queryable} from '../../database/db';

export interface DataSummary {
  schoolName: string;
  /** Identifies the school across devices and renames. */
  schoolCreatedAt: string;
  logoPath: string | null;
  saleCount: number;
  topUpCount: number;
  studentCount: number;
  productCount: number;
  totalBalance: number;
}

/** Includes inactive students and products. Reads no history table. */
export function getDataSummary(db: Queryable): Promise<DataSummary> {
  return getRequiredRow<DataSummary>(
    db,
    `SELECT name AS schoolName, createdAt AS schoolCreatedAt, logoPath, saleCount, topUpCount,
       (SELECT count(*) FROM Student) AS studentCount,
       (SELECT count(*) FROM Product) AS productCount,
       (SELECT coalesce(sum(balance), 0) FROM Student) AS totalBalance
     FROM School, ChangeCounter`,
  );
}
