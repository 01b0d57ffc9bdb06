import {join} from 'node:path';
import sharp from 'sharp';
import type {ImageInput} from '../../../src/models/images';
import type {SchoolSetupInput} from '../../../src/models/schemas/school';
import type {ServiceContext} from '../../../src/services/serviceContext';
import {createTestProduct, createTestSale, createTestSchool, createTestStudent} from '../factories';

async function createImage(
  {files}: ServiceContext,
  color: string,
  format: 'png' | 'jpg',
): Promise<ImageInput> {
  const temporaryPath = join(files.cacheDirectory, `${color}.${format}`);
  const create = {width: 64, height: 64, channels: 3, background: color} as const;
  await sharp({create}).toFile(temporaryPath);
  return {kind: 'picked', temporaryPath};
}

/**
 * Creates a logo, two products that share one photo, one student with a balance of 16,000, one
 * top-up and two sales.
 */
export async function seedSmallSchool(
  context: ServiceContext,
  overrides: Partial<SchoolSetupInput> = {},
): Promise<void> {
  await createTestSchool(context, {logo: await createImage(context, 'teal', 'png'), ...overrides});
  const photo = await createImage(context, 'orange', 'jpg');
  const product = await createTestProduct(context, {photo, stock: 500});
  await createTestProduct(context, {name: 'Teh Gelas', price: 1_000, photo});
  const student = await createTestStudent(context, {balance: 20_000});
  await createTestSale(context, {items: [{product, qty: 2}]});
  await createTestSale(context, {items: [{product}], student});
}
