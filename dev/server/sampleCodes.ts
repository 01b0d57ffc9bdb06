import {createDb} from '../../src/database/db';
import type {Student} from '../../src/models/entities';
import type {Crypto, SqliteConnection} from '../../src/platform/types';
import {createCardPayloads, generateCardKey} from '../../src/services/cardService';
import {listProducts} from '../../src/services/productService';
import {listStudents} from '../../src/services/studentService';
import {createFormatter} from '../../src/utils/format';
import type {SampleCode} from '../protocol';

const UNKNOWN_BARCODE = '8999999999995';
/** The first students are the demo school's fixed ones, and the last ones the user's own. */
const CARD_COUNT_PER_END = 4;

function describeCard({name, balance, active}: Student): string {
  return `Card: ${name}, ${active ? createFormatter('en').formatRupiah(balance) : 'inactive'}`;
}

/** Returns codes for the school on `connection`, which is undefined before its setup. */
export async function listSampleCodes(
  connection: SqliteConnection | undefined,
  crypto: Crypto,
): Promise<SampleCode[]> {
  const foreignCard = await crypto.encryptCard('{}', await generateCardKey(crypto));
  const invalidCodes = [
    {label: 'Card: another school', code: foreignCard},
    {label: 'Unknown barcode', code: UNKNOWN_BARCODE},
  ];
  if (connection === undefined) {
    return invalidCodes;
  }
  // The app holds an exclusive lock on the file, so the samples are read through its connection.
  const db = createDb(connection);
  const allStudents = (await listStudents(db)).sort((first, second) => first.id - second.id);
  const students = allStudents.filter(
    (_, index) => index < CARD_COUNT_PER_END || index >= allStudents.length - CARD_COUNT_PER_END,
  );
  const earlierCardHolders = students
    .filter(student => student.cardSerial > 1)
    .map(student => ({...student, cardSerial: student.cardSerial - 1}));
  const cards = await createCardPayloads({crypto, db}, students);
  const replacedCards = await createCardPayloads({crypto, db}, earlierCardHolders);

  return [
    ...cards.map(({student, payload}) => ({label: describeCard(student), code: payload})),
    ...replacedCards.map(({student, payload}) => ({
      label: `Card: ${student.name}, replaced`,
      code: payload,
    })),
    ...invalidCodes,
    ...(await listProducts(db)).flatMap(({name, barcode}) =>
      barcode === null ? [] : [{label: name, code: barcode}],
    ),
  ];
}
