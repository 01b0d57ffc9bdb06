import {getRequiredRow, type Queryable} from '../database/db';
import type {School} from '../models/entities';
import {parseInput} from '../models/schemas/fields';
import {
  lowStockSchema,
  schoolProfileSchema,
  schoolSetupSchema,
  type LowStockInput,
  type SchoolProfileInput,
  type SchoolSetupInput,
} from '../models/schemas/school';
import {getTimestamp} from '../utils/calendar';
import {generateCardKey} from './cardService';
import {writeWithImage} from './imageService';
import {createPasswordCredentials} from './passwordService';
import type {ServiceContext} from './serviceContext';

const SCHOOL_COLUMNS = 'name, logoPath, lowStockDefault, lastBackupAt, createdAt';

/** Rejects when the database has no School row; an active data directory always has one. */
export function getSchool(db: Queryable): Promise<School> {
  return getRequiredRow(db, `SELECT ${SCHOOL_COLUMNS} FROM School`);
}

export async function createSchool(
  context: ServiceContext,
  input: SchoolSetupInput,
): Promise<School> {
  const {name, logo, password, lowStockDefault} = parseInput(schoolSetupSchema, input);
  const {passwordHash, passwordSalt} = await createPasswordCredentials(context.crypto, password);
  const cardKey = await generateCardKey(context.crypto);
  const createdAt = getTimestamp(context.clock);
  return writeWithImage(context, logo, (tx, logoPath) =>
    getRequiredRow<School>(
      tx,
      `INSERT INTO School
         (id, name, logoPath, passwordHash, passwordSalt, cardKey, lowStockDefault, createdAt)
       VALUES (1, ?, ?, ?, ?, unhex(?), ?, ?) RETURNING ${SCHOOL_COLUMNS}`,
      [name, logoPath, passwordHash, passwordSalt, cardKey, lowStockDefault, createdAt],
    ),
  );
}

export async function updateSchoolProfile(
  context: ServiceContext,
  input: SchoolProfileInput,
): Promise<void> {
  const {name, logo} = parseInput(schoolProfileSchema, input);
  await writeWithImage(context, logo, (tx, logoPath) =>
    tx.run('UPDATE School SET name = ?, logoPath = ?', [name, logoPath]),
  );
}

export async function updateLowStockDefault(
  context: ServiceContext,
  input: LowStockInput,
): Promise<void> {
  const {lowStockDefault} = parseInput(lowStockSchema, input);
  await context.db.run('UPDATE School SET lowStockDefault = ?', [lowStockDefault]);
}
