import type {Product, Student} from '../../src/models/entities';
import type {Random} from './random';

export interface PlannedSale {
  /** `HH:MM:SS` */
  time: string;
  lines: {product: Product; qty: number}[];
  total: number;
  /** Null for a cash sale. */
  student: Student | null;
}

const OPENING_HOUR = 6;
/** The mean number of sales in each hour from `OPENING_HOUR`. The peaks are the school's breaks. */
const HOURLY_SALE_COUNTS = [5, 9, 4, 26, 12, 4, 17, 8, 3, 6, 11, 5, 2, 6];
const BALANCE_SALE_FRACTION = 0.62;

function formatTime(...parts: number[]): string {
  return parts.map(part => String(part).padStart(2, '0')).join(':');
}

/** Returns one day's sales in order. `products` repeats each product by its weight. */
export function planSales(
  random: Random,
  products: readonly Product[],
  students: readonly Student[],
): PlannedSale[] {
  function planSale(hour: number): PlannedSale {
    const lineCount = random.pickItem([1, 1, 2, 2, 2, 3, 4]);
    const chosenProducts = new Set(
      Array.from({length: lineCount}, () => random.pickItem(products)),
    );
    const lines = [...chosenProducts].map(product => ({
      product,
      qty: random.pickItem([1, 1, 1, 1, 2]),
    }));
    return {
      time: formatTime(hour, random.getInteger(0, 59), random.getInteger(0, 59)),
      lines,
      total: lines.reduce((sum, {product, qty}) => sum + product.price * qty, 0),
      student: random.getFraction() < BALANCE_SALE_FRACTION ? random.pickItem(students) : null,
    };
  }

  const dayFactor = 0.7 + 0.6 * random.getFraction();
  return HOURLY_SALE_COUNTS.flatMap((meanCount, hourIndex) => {
    const saleCount = Math.round(meanCount * dayFactor * (0.8 + 0.4 * random.getFraction()));
    return Array.from({length: saleCount}, () => planSale(OPENING_HOUR + hourIndex));
  }).sort((first, second) => first.time.localeCompare(second.time));
}
