import {getRequiredRow, type Db} from '../database/db';
import type {DashboardSummary} from '../models/reports';
import {sortByName} from '../utils/search';
import {getProductsById, isLowStock, listStockLevels, sortByStock} from './productService';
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
    const stockLevels = await listStockLevels(tx);
    const lowStockById = await getProductsById(
      tx,
      stockLevels.filter(level => isLowStock(level, school.lowStockDefault)).map(level => level.id),
    );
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
      activeProductCount: stockLevels.filter(level => level.active).length,
      lowStockProducts: sortByStock(sortByName([...lowStockById.values()])),
      firstSteps: {
        hasProduct: stockLevels.length > 0,
        hasStock: counts.lastMovementId !== null,
        hasStudent: counts.studentCount > 0,
        hasBackup: school.lastBackupAt !== null,
      },
    };
  });
}
