import {getRequiredRow, type Db} from '../database/db';
import type {DashboardSummary} from '../models/reports';
import {filterLowStockProducts, listProducts} from './productService';
import {listHourlyTotals, sumSalesTotals} from './reportService';
import {getSchool} from './schoolService';

interface CountRow {
  studentCount: number;
  activeStudentCount: number;
  lastMovementId: number | null;
}

/** Takes a `Db`, to read all figures in one transaction. */
export function getDashboardSummary(db: Db, today: string): Promise<DashboardSummary> {
  return db.transaction(async tx => {
    const school = await getSchool(tx);
    const products = await listProducts(tx);
    const hours = await listHourlyTotals(tx, today);
    const counts = await getRequiredRow<CountRow>(
      tx,
      `SELECT count(*) AS studentCount, coalesce(sum(active), 0) AS activeStudentCount,
         (SELECT max(id) FROM StockMovement) AS lastMovementId
       FROM Student`,
    );
    return {
      day: today,
      ...sumSalesTotals(hours),
      hours,
      activeStudentCount: counts.activeStudentCount,
      activeProductCount: products.filter(product => product.active).length,
      lowStockProducts: filterLowStockProducts(products, school.lowStockDefault),
      firstSteps: {
        hasProduct: products.length > 0,
        hasStock: counts.lastMovementId !== null,
        hasStudent: counts.studentCount > 0,
        hasBackup: school.lastBackupAt !== null,
      },
    };
  });
}
