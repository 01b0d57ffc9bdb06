import fc from 'fast-check';
import {InvalidInputError} from '../../../src/models/errors';
import {findProductByBarcode, updateProduct} from '../../../src/services/productService';
import {normalizeBarcode} from '../../../src/utils/barcode';
import {createTestContext} from '../../helpers/createTestContext';
import {buildProductInput, createTestProduct} from '../../helpers/factories';
import {TIMEOUT_MILLISECONDS} from '../../helpers/runSize';
import {createRandomText, DATABASE_PARAMETERS, PURE_PARAMETERS} from './randomText';

jest.setTimeout(TIMEOUT_MILLISECONDS);

const barcodeText = createRandomText(['A', "'", '%', '_', '"', ';', '--']);

it('normalizes any text to null, or to a barcode that normalizes to itself', () => {
  fc.assert(
    fc.property(barcodeText, text => {
      const barcode = normalizeBarcode(text);
      return barcode === null || normalizeBarcode(barcode) === barcode;
    }),
    PURE_PARAMETERS,
  );
});

it('finds a product by any text that was accepted as its barcode', async () => {
  const context = await createTestContext();
  const {id} = await createTestProduct(context);

  await fc.assert(
    fc.asyncProperty(barcodeText, async barcode => {
      const input = buildProductInput({barcode});
      const result = await updateProduct(context, id, input).catch(error => error);

      if (result instanceof Error) {
        expect(result).toBeInstanceOf(InvalidInputError);
      } else {
        const expectedProduct = result.barcode === null ? null : result;
        expect(await findProductByBarcode(context.db, barcode)).toEqual(expectedProduct);
      }
    }),
    DATABASE_PARAMETERS,
  );
});
