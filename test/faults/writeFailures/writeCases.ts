import {writeFileSync} from 'node:fs';
import {DEMO_PASSWORD, OTHER_PASSWORD} from '../../../dev/demoPassword';
import type {Db} from '../../../src/database/db';
import type {ImageInput} from '../../../src/models/images';
import type {PaymentInput} from '../../../src/models/schemas/sale';
import {getBackupPoint, recordBackupPoint} from '../../../src/services/backup/backupStatus';
import {adjustBalance, topUpBalance} from '../../../src/services/balanceService';
import {regenerateCardKey, replaceLostCard} from '../../../src/services/cardService';
import {deleteUnreferencedImages} from '../../../src/services/imageService';
import {changePassword, type PasswordGuard} from '../../../src/services/passwordService';
import {savePreferences} from '../../../src/services/preferenceService';
import {
  createProduct,
  deleteOrDeactivateProduct,
  updateProduct,
} from '../../../src/services/productService';
import {completeSale} from '../../../src/services/saleService';
import {updateLowStockDefault, updateSchoolProfile} from '../../../src/services/schoolService';
import type {ServiceContext} from '../../../src/services/serviceContext';
import {recordStockMovement} from '../../../src/services/stockService';
import {
  createStudent,
  deleteOrDeactivateStudent,
  updateStudent,
} from '../../../src/services/studentService';
import {seedSmallSchool} from '../../helpers/backup/seedSmallSchool';
import {
  buildProductInput,
  buildStudentInput,
  createTestSchool,
  createTestStudent,
} from '../../helpers/factories';
import {TEST_TIMESTAMP} from '../../platform/testClock';

export interface WriteContext extends ServiceContext {
  deviceDb: Db;
}

export interface WriteCase {
  name: string;
  /** Runs before any fault is injected. */
  prepare?(context: WriteContext): Promise<void>;
  write(context: WriteContext): Promise<unknown>;
}

const ID_WITH_HISTORY = 1;
const ID_WITHOUT_HISTORY = 2;
const productId = ID_WITH_HISTORY;
const studentId = ID_WITH_HISTORY;

/** The real guard counts every attempt, so that repeated failures would end in a lockout. */
const ACCEPTING_GUARD: PasswordGuard = {
  verifyPassword: async () => undefined,
  getLockoutSeconds: async () => 0,
};

export async function seedWriteCases(context: ServiceContext): Promise<void> {
  await seedSmallSchool(context);
  await createTestStudent(context);
  writeFileSync(`${context.files.cacheDirectory}/picked.jpg`, 'picked image');
}

function getPickedImage({files}: ServiceContext): ImageInput {
  return {kind: 'picked', temporaryPath: `${files.cacheDirectory}/picked.jpg`};
}

function sellTwoUnits(context: ServiceContext, payment: PaymentInput): Promise<unknown> {
  return completeSale(context, {lines: [{productId, qty: 2}], expectedTotal: 8_000, payment});
}

const WRITES: Record<string, WriteCase['write']> = {
  'cash sale': context => sellTwoUnits(context, {method: 'cash', tendered: 10_000}),
  'balance sale': context => sellTwoUnits(context, {method: 'balance', studentId}),
  'top-up': context => topUpBalance(context, {studentId, amount: 5_000, note: null}),
  adjustment: context => adjustBalance(context, {studentId, amount: -5_000, note: 'Refund'}),
  'stock in': context =>
    recordStockMovement(context, {productId, direction: 'in', qty: 3, note: null}),
  'stock out': context =>
    recordStockMovement(context, {productId, direction: 'out', qty: 3, note: null}),
  'product creation': context =>
    createProduct(context, buildProductInput({photo: getPickedImage(context)})),
  'product update': context =>
    updateProduct(context, productId, buildProductInput({photo: getPickedImage(context)})),
  'product deactivation': context => deleteOrDeactivateProduct(context, ID_WITH_HISTORY),
  'product deletion': context => deleteOrDeactivateProduct(context, ID_WITHOUT_HISTORY),
  'student creation': context => createStudent(context, buildStudentInput({studentNo: 'N1'})),
  'student update': context =>
    updateStudent(context, studentId, buildStudentInput({className: '9A'})),
  'student deactivation': context => deleteOrDeactivateStudent(context, ID_WITH_HISTORY),
  'student deletion': context => deleteOrDeactivateStudent(context, ID_WITHOUT_HISTORY),
  'card replacement': context => replaceLostCard(context, studentId),
  'card key regeneration': regenerateCardKey,
  'school profile update': context =>
    updateSchoolProfile(context, {name: 'Darussalam', logo: getPickedImage(context)}),
  'threshold update': context => updateLowStockDefault(context, {lowStockDefault: 9}),
  'password change': context =>
    changePassword(context, ACCEPTING_GUARD, {
      currentPassword: DEMO_PASSWORD,
      password: OTHER_PASSWORD,
    }),
  'backup record': ({db}) =>
    db.transaction(async tx => recordBackupPoint(tx, await getBackupPoint(tx, TEST_TIMESTAMP))),
  'preference change': ({deviceDb}) => savePreferences(deviceDb, {language: 'id', theme: 'dark'}),
};

export const WRITE_CASES: WriteCase[] = [
  ...Object.entries(WRITES).map(([name, write]) => ({name, write})),
  {
    name: 'school setup',
    async prepare(context) {
      await context.db.run('DELETE FROM School');
      await deleteUnreferencedImages(context);
    },
    write: context => createTestSchool(context, {logo: getPickedImage(context)}),
  },
];
