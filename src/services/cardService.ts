import {z} from 'zod';
import {getRequiredRow, type Queryable} from '../database/db';
import {CARD_PREFIX, type StudentCard} from '../models/cards';
import type {Student} from '../models/entities';
import {ForeignCardError, ReplacedCardError, UnknownCardError} from '../models/errors';
import type {Crypto} from '../platform/types';
import type {ServiceContext} from './serviceContext';
import {findStudentByNumber, getStudent} from './studentService';

const CARD_KEY_BYTE_COUNT = 32;

/** The plaintext of a card: student id, student number and card serial. */
const cardContentSchema = z.object({s: z.int(), n: z.string(), c: z.int()});

type CardContent = z.output<typeof cardContentSchema>;
type CardContext = Pick<ServiceContext, 'crypto' | 'db'>;

export function generateCardKey(crypto: Crypto): Promise<string> {
  return crypto.generateRandomHex(CARD_KEY_BYTE_COUNT);
}

export async function getCardKey(db: Queryable): Promise<string> {
  const sql = 'SELECT lower(hex(cardKey)) AS keyHex FROM School';
  return (await getRequiredRow<{keyHex: string}>(db, sql)).keyHex;
}

/** Returns one card per student, in order. Never changes a serial. */
export async function createCardPayloads(
  {crypto, db}: CardContext,
  students: readonly Student[],
): Promise<StudentCard[]> {
  const keyHex = await getCardKey(db);
  return Promise.all(
    students.map(async student => {
      const content: CardContent = {s: student.id, n: student.studentNo, c: student.cardSerial};
      return {student, payload: await crypto.encryptCard(JSON.stringify(content), keyHex)};
    }),
  );
}

/** Distinguishes a student card, of any school, from a product barcode. */
export function isCardPayload(code: string): boolean {
  return code.trim().startsWith(CARD_PREFIX);
}

/**
 * Returns the card's student, who may be inactive. Id, number and serial must all match: after a
 * restore, a new student can receive the id that an earlier card contains.
 */
export async function resolveCard({crypto, db}: CardContext, payload: string): Promise<Student> {
  const json = await crypto.decryptCard(payload.trim(), await getCardKey(db));
  if (json === null) {
    throw new ForeignCardError();
  }
  const content = cardContentSchema.parse(JSON.parse(json));
  const student = await findStudentByNumber(db, content.n);
  if (student?.id !== content.s) {
    throw new UnknownCardError({studentNo: content.n});
  }
  if (student.cardSerial !== content.c) {
    throw new ReplacedCardError({studentId: student.id, studentName: student.name});
  }
  return student;
}

/** Invalidates the student's printed cards, and returns the student with the new serial. */
export function replaceLostCard(context: ServiceContext, studentId: number): Promise<Student> {
  return context.db.transaction(async tx => {
    await tx.run('UPDATE Student SET cardSerial = cardSerial + 1 WHERE id = ?', [studentId]);
    return getStudent(tx, studentId);
  });
}

/** Invalidates every printed card. The caller verifies the admin password first. */
export async function regenerateCardKey({crypto, db}: ServiceContext): Promise<void> {
  await db.run('UPDATE School SET cardKey = unhex(?)', [await generateCardKey(crypto)]);
}
