import type {Page} from '../models/entities';

export const PAGE_SIZE = 50;

/** The exclusive upper bound of an integer key on the first page of a descending list. */
export const MAX_KEY = Number.MAX_SAFE_INTEGER;

/** SQLite stores a boolean as 0 or 1. */
export type EntityRow<Entity extends {active: boolean}> = Omit<Entity, 'active'> & {active: number};

export function convertRowToEntity<Row extends {active: number}>(
  row: Row,
): Omit<Row, 'active'> & {active: boolean} {
  return {...row, active: row.active === 1};
}

/** `rows` comes from a query with `LIMIT PAGE_SIZE + 1`; the extra row signals another page. */
export function createPage<Item, Cursor>(
  rows: Item[],
  getCursor: (item: Item) => Cursor,
): Page<Item, Cursor> {
  const lastItem = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {items: rows.slice(0, PAGE_SIZE), nextCursor: lastItem ? getCursor(lastItem) : null};
}
