import type {Product, Student} from '../../src/models/entities';
import type {ImageInput} from '../../src/models/images';
import {LIMITS} from '../../src/models/limits';
import {getBackupPoint, recordBackupPoint} from '../../src/services/backup/backupStatus';
import {adjustBalance, topUpBalance} from '../../src/services/balanceService';
import {replaceLostCard} from '../../src/services/cardService';
import {createProduct} from '../../src/services/productService';
import {createSchool} from '../../src/services/schoolService';
import type {ServiceContext} from '../../src/services/serviceContext';
import {recordStockMovement} from '../../src/services/stockService';
import {createStudent, getStudent, updateStudent} from '../../src/services/studentService';
import {getDay, shiftDay} from '../../src/utils/calendar';
import {createTestClock} from '../../test/platform/testClock';
import {DEMO_PASSWORD} from '../demoPassword';
import {createImageRenderer, type ImageRenderer} from './demoImages';
import {DEMO_PRODUCTS, type DemoProduct} from './demoProducts';
import {DEMO_STUDENTS, generateStudents} from './demoStudents';
import {planSales} from './planSales';
import {createRandom} from './random';
import {recordDay, type DemoContext} from './recordDay';

const DAY_COUNT = 45;
const BACKUP_AGE_DAY_COUNT = 2;
const RANDOM_SEED = 1945;

async function addSchool(context: DemoContext, images: ImageRenderer): Promise<void> {
  const temporaryPath = `${context.files.cacheDirectory}/logo.png`;
  await images.renderLogo('mosque', temporaryPath);
  await createSchool(context, {
    name: 'Pondok Pesantren Al-Hikmah',
    logo: {kind: 'picked', temporaryPath},
    password: DEMO_PASSWORD,
    lowStockDefault: 5,
  });
}

async function addProduct(
  context: DemoContext,
  images: ImageRenderer,
  {name, price, stock, barcode, photo: artwork}: DemoProduct,
): Promise<Product> {
  let photo: ImageInput = null;
  if (artwork) {
    photo = {kind: 'picked', temporaryPath: `${context.files.cacheDirectory}/${artwork.emoji}.jpg`};
    await images.renderPhoto(artwork.emoji, artwork.tint, photo.temporaryPath);
  }
  const input = {name, price, barcode, photo, lowStockThreshold: null, active: true};
  const product = await createProduct(context, input);
  if (stock > 0) {
    const note = 'Stok awal';
    await recordStockMovement(context, {productId: product.id, direction: 'in', qty: stock, note});
  }
  return product;
}

/** Gives one of `DEMO_STUDENTS` the state that its key names. */
async function applyFixedState(context: DemoContext, studentId: number): Promise<void> {
  const student = await getStudent(context.db, studentId);
  const fixedState = Object.values(DEMO_STUDENTS).find(
    ({studentNo}) => studentNo === student.studentNo,
  );
  const amount = fixedState ? fixedState.balance - student.balance : 0;
  if (amount >= LIMITS.minTopUp) {
    await topUpBalance(context, {studentId, amount, note: 'Uang saku'});
  } else if (amount !== 0) {
    await adjustBalance(context, {studentId, amount, note: 'Disesuaikan dengan buku tabungan'});
  }
  if (fixedState === DEMO_STUDENTS.replacedCard) {
    await replaceLostCard(context, studentId);
  }
  if (fixedState === DEMO_STUDENTS.inactive) {
    await updateStudent(context, studentId, {...student, active: false});
  }
}

/** Writes the demo school through the services, with sales up to `endTimestamp`. */
export async function populateDemoSchool(
  serviceContext: ServiceContext,
  endTimestamp: string,
): Promise<void> {
  const clock = createTestClock(endTimestamp);
  const random = createRandom(RANDOM_SEED);
  const formatTimestamp = (day: string, time: string) => `${day}T${time}${endTimestamp.slice(19)}`;
  const context: DemoContext = {
    ...serviceContext,
    clock,
    random,
    setLocalTime: (day, time) => clock.setTime(formatTimestamp(day, time)),
  };
  const firstDay = shiftDay(getDay(endTimestamp), 1 - DAY_COUNT);
  // An interrupted build is discarded, so thousands of commits need not each wait for the disk.
  await context.db.run('PRAGMA synchronous = OFF');

  context.setLocalTime(firstDay, '05:00:00');
  const images = await createImageRenderer();
  await addSchool(context, images);
  const weightedProducts: Product[] = [];
  for (const demoProduct of DEMO_PRODUCTS) {
    const product = await addProduct(context, images, demoProduct);
    weightedProducts.push(...Array<Product>(demoProduct.weight).fill(product));
  }
  const students: Student[] = [];
  for (const {studentNo, name, className} of generateStudents(random)) {
    students.push(await createStudent(context, {studentNo, name, className, active: true}));
  }

  for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex++) {
    const day = shiftDay(firstDay, dayIndex);
    const pastSales = planSales(random, weightedProducts, students).filter(
      sale => formatTimestamp(day, sale.time) <= endTimestamp,
    );
    await recordDay(context, day, pastSales);
    if (dayIndex === DAY_COUNT - 1 - BACKUP_AGE_DAY_COUNT) {
      const backupPoint = await getBackupPoint(context.db, formatTimestamp(day, '20:15:00'));
      await context.db.transaction(tx => recordBackupPoint(tx, backupPoint));
    }
  }

  clock.setTime(endTimestamp);
  for (const student of students) {
    await applyFixedState(context, student.id);
  }
}
