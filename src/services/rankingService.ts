import type {Queryable} from '../database/db';
import type {Product} from '../models/entities';
import type {TopProduct} from '../models/reports';
import {shiftDay, type DayRange} from '../utils/calendar';
import {sortByName} from '../utils/search';

const RANKING_DAY_COUNT = 30;

type UnitsSold = Pick<TopProduct, 'productId' | 'name' | 'unitCount'>;

function sortByUnitsSold<Row extends UnitsSold>(rows: readonly Row[]): Row[] {
  return sortByName(rows).sort((left, right) => right.unitCount - left.unitCount);
}

/** Returns the products sold in `range`, by units descending and then by name. */
export async function listBestSellers(db: Queryable, range: DayRange): Promise<TopProduct[]> {
  const rows = await db.all<TopProduct>(
    `SELECT productId, name, photoPath, unitCount, turnover
     FROM (
       SELECT productId, sum(unitCount) AS unitCount, sum(turnover) AS turnover
       FROM DailyProductSales WHERE day BETWEEN ? AND ? GROUP BY productId
     ) JOIN Product ON Product.id = productId`,
    [range.firstDay, range.lastDay],
  );
  return sortByUnitsSold(rows);
}

/** Returns the ids of the products sold in the 30 days that end with `today`, best seller first. */
export async function getProductRanking(db: Queryable, today: string): Promise<number[]> {
  // The Cashier waits for this, so it omits the columns that only a report shows.
  const rows = await db.all<UnitsSold>(
    `SELECT productId, name, unitCount
     FROM (
       SELECT productId, sum(unitCount) AS unitCount
       FROM DailyProductSales WHERE day BETWEEN ? AND ? GROUP BY productId
     ) JOIN Product ON Product.id = productId`,
    [shiftDay(today, 1 - RANKING_DAY_COUNT), today],
  );
  return sortByUnitsSold(rows).map(row => row.productId);
}

/** Returns the products of `ranking` in its order, followed by the others by name. */
export function sortProductsByRanking(
  products: readonly Product[],
  ranking: readonly number[],
): Product[] {
  const rankById = new Map(ranking.map((productId, index) => [productId, index]));
  const getRank = (product: Product): number => rankById.get(product.id) ?? ranking.length;
  return sortByName(products).sort((left, right) => getRank(left) - getRank(right));
}
