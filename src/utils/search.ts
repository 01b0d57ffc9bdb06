import type {Product, Student} from '../models/entities';
import {collapseWhitespace} from './collapseWhitespace';

/** Latin accents and Arabic vowel marks. */
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]|[\u064b-\u065f]/g;
/** Keyboards differ in the apostrophe that they insert in names such as Ma'ruf. */
const APOSTROPHE_PATTERN = /[‘’ʼʻ`]/g;
const NUMBER_SORT_WIDTH = 12;
const ROMAN_GRADES = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix', 'x', 'xi', 'xii'];

/** Built once per list, so that a keystroke only compares strings. */
export type SearchIndex<Item> = readonly {item: Item; key: string}[];

/** Returns `text` without case, accents or surplus whitespace. */
export function createSearchKey(text: string): string {
  return collapseWhitespace(text)
    .normalize('NFD')
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(APOSTROPHE_PATTERN, "'")
    .toLowerCase();
}

/** Pads numbers, so that 7 sorts before 10. */
function createSortKey(text: string): string {
  return createSearchKey(text).replace(/\d+/g, digits => digits.padStart(NUMBER_SORT_WIDTH, '0'));
}

function sortByText<Item>(items: readonly Item[], getText: (item: Item) => string): Item[] {
  return items
    .map(item => ({item, key: createSortKey(getText(item))}))
    .sort((left, right) => Number(left.key > right.key) - Number(left.key < right.key))
    .map(({item}) => item);
}

export function sortByName<Item extends {name: string}>(items: readonly Item[]): Item[] {
  return sortByText(items, item => item.name);
}

function convertRomanGrade(className: string): string {
  return className.replace(/\b[ivx]+\b/i, numeral => {
    const index = ROMAN_GRADES.indexOf(numeral.toLowerCase());
    return index === -1 ? numeral : String(index + 1);
  });
}

/** Sorts by grade: 7A before 10A, and VIII before IX. */
export function sortClassNames(classNames: readonly string[]): string[] {
  return sortByText(classNames, convertRomanGrade);
}

function searchIndex<Item>(index: SearchIndex<Item>, query: string): Item[] {
  const words = createSearchKey(query).split(' ');
  return index.filter(({key}) => words.every(word => key.includes(word))).map(({item}) => item);
}

export function createProductIndex(products: readonly Product[]): SearchIndex<Product> {
  return products.map(item => ({item, key: createSearchKey(`${item.name} ${item.barcode ?? ''}`)}));
}

/** Keeps, in index order, the products whose name or barcode contains every word of `query`. */
export function filterProducts(index: SearchIndex<Product>, query: string): Product[] {
  return searchIndex(index, query);
}

export function createStudentIndex(students: readonly Student[]): SearchIndex<Student> {
  return students.map(item => ({item, key: createSearchKey(`${item.name} ${item.studentNo}`)}));
}

/** Matches `query` against name and number. A null `className` matches every class. */
export function filterStudents(
  index: SearchIndex<Student>,
  {query, className}: {query: string; className: string | null},
): Student[] {
  const students = searchIndex(index, query);
  if (className === null) {
    return students;
  }
  const classKey = createSearchKey(className);
  return students.filter(student => createSearchKey(student.className ?? '') === classKey);
}
