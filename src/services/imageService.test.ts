import {createHash} from 'node:crypto';
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {createTestContext} from '../../test/helpers/createTestContext';
import {buildProductInput, createTestProduct, createTestSchool} from '../../test/helpers/factories';
import {DuplicateBarcodeError} from '../models/errors';
import {createImageInput} from '../models/images';
import {listReferencedImagePaths, readImageDataUri} from './imageService';
import {deleteOrDeactivateProduct, listProducts, updateProduct} from './productService';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

function pickImage(content, extension = 'jpg') {
  const temporaryPath = `${context.files.cacheDirectory}/${content}.${extension}`;
  writeFileSync(temporaryPath, content);
  return {kind: 'picked', temporaryPath};
}

function listImageContents() {
  const directory = `${context.dataDirectory}/images`;
  return readdirSync(directory)
    .map(name => readFileSync(`${directory}/${name}`, 'utf8'))
    .sort();
}

it('names a stored image by the SHA-256 of its content', async () => {
  const product = await createTestProduct(context, {photo: pickImage('tea')});

  expect(product.photoPath).toBe(`images/${createHash('sha256').update('tea').digest('hex')}.jpg`);
});

it('keeps the image when a product is saved with its stored photo', async () => {
  const product = await createTestProduct(context, {photo: pickImage('tea')});
  const photo = createImageInput(product.photoPath);

  await updateProduct(context, product.id, buildProductInput({photo}));

  expect(listImageContents()).toEqual(['tea']);
});

it('deletes a replaced image', async () => {
  const product = await createTestProduct(context, {photo: pickImage('tea')});

  await updateProduct(context, product.id, buildProductInput({photo: pickImage('milk')}));

  expect(listImageContents()).toEqual(['milk']);
});

it('deletes a shared image with the last product that references it', async () => {
  const first = await createTestProduct(context, {photo: pickImage('tea')});
  const second = await createTestProduct(context, {photo: pickImage('tea')});

  await deleteOrDeactivateProduct(context, first.id);
  expect(listImageContents()).toEqual(['tea']);

  await deleteOrDeactivateProduct(context, second.id);
  expect(listImageContents()).toEqual([]);
});

it('keeps the images of concurrent saves', async () => {
  await Promise.all(
    ['milk', 'rice', 'tea'].map(name => createTestProduct(context, {photo: pickImage(name)})),
  );

  expect(listImageContents()).toEqual(['milk', 'rice', 'tea']);
});

it('leaves no image after a rejected save', async () => {
  await createTestProduct(context, {barcode: '123'});

  await expect(
    createTestProduct(context, {barcode: '123', photo: pickImage('tea')}),
  ).rejects.toThrow(DuplicateBarcodeError);

  expect(listImageContents()).toEqual([]);
});

describe('when the disk fills during the copy', () => {
  beforeEach(() => {
    jest.spyOn(context.files, 'copyFile').mockImplementationOnce(async (_, destinationPath) => {
      writeFileSync(destinationPath, 't');
      throw new Error('ENOSPC: no space left on device');
    });
  });

  it('reports a full disk and stores nothing', async () => {
    await expect(createTestProduct(context, {photo: pickImage('tea')})).rejects.toMatchObject({
      details: {failure: 'diskFull'},
    });

    expect(await listProducts(context.db)).toEqual([]);
    expect(listImageContents()).toEqual([]);
  });

  it('stores the complete image on a retry with the same input', async () => {
    const photo = pickImage('tea');
    await expect(createTestProduct(context, {photo})).rejects.toThrow();

    await createTestProduct(context, {photo});

    expect(listImageContents()).toEqual(['tea']);
  });
});

it('reports a committed save as successful when the cleanup fails', async () => {
  jest.spyOn(context.files, 'listDirectory').mockRejectedValue(new Error('EIO'));

  await expect(createTestProduct(context, {photo: pickImage('tea')})).resolves.toMatchObject({
    id: 1,
  });
});

it('lists the logo and each photo once', async () => {
  const school = await createTestSchool(context, {logo: pickImage('logo', 'png')});
  const product = await createTestProduct(context, {photo: pickImage('tea')});
  await createTestProduct(context, {photo: pickImage('tea')});

  const paths = await listReferencedImagePaths(context.db);

  expect(paths.sort()).toEqual([school.logoPath, product.photoPath].sort());
});

describe('readImageDataUri', () => {
  it.each([
    ['png', 'data:image/png;base64,bG9nbw=='],
    ['jpg', 'data:image/jpeg;base64,bG9nbw=='],
  ])('encodes a %s file', async (extension, expected) => {
    const school = await createTestSchool(context, {logo: pickImage('logo', extension)});

    expect(await readImageDataUri(context, school.logoPath)).toBe(expected);
  });

  it.each([null, 'images/missing.png'])('returns null for the path %s', async path => {
    expect(await readImageDataUri(context, path)).toBeNull();
  });
});
