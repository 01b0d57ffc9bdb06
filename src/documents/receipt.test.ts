import {
  buildBalanceSaleDetail,
  buildDocumentContext,
  buildSaleDetail,
  buildSaleItem,
} from '../../test/pdf/documentFixtures';
import {findMisplacedText} from '../../test/pdf/findMisplacedText';
import {printAndReadPages} from '../../test/pdf/printDocument';
import {buildReceipt} from './receipt';

function printReceipt(sale = buildSaleDetail(), context = buildDocumentContext()) {
  return printAndReadPages(buildReceipt(sale, context));
}

it('lists the items, the total and the change of a cash sale', async () => {
  const [page] = await printReceipt();

  expect(page.text.split('\n')).toEqual([
    'Pondok Pesantren Al-Hikmah',
    '20270110-0142 · 10 Jan 2027, 09:41',
    'Teh Botol',
    ...['4 × Rp4,000', 'Rp16,000'],
    ...['Total', 'Rp16,000'],
    ...['Cash', 'Rp20,000'],
    ...['Change', 'Rp4,000'],
    'Thank you',
  ]);
});

it('names the student and the remaining balance of a balance sale', async () => {
  const [page] = await printReceipt(buildBalanceSaleDetail());

  expect(page.text).toContain('Ahmad Fauzi\nNo. 240117 · Class 8A\nRemaining balance\nRp69,000');
});

it('uses Indonesian words and number formats', async () => {
  const [page] = await printReceipt(buildSaleDetail(), buildDocumentContext({language: 'id'}));

  expect(page.text).toContain('Kembalian\nRp4.000');
});

it('is as wide as the printable area of 58 mm paper', async () => {
  const [page] = await printReceipt();

  expect(page.width).toBeCloseTo(48, 0);
});

it('prints special characters literally', async () => {
  const items = [buildSaleItem({productName: 'Jus 100% <Jeruk> & Es'})];

  const [page] = await printReceipt(buildSaleDetail({items}));

  expect(page.text).toContain('Jus 100% <Jeruk> & Es');
});

it.each(['W', 'm', 'a', '8'])('wraps a name of 80 times "%s" above its price', async character => {
  const productName = character.repeat(80);

  const [page] = await printReceipt(buildSaleDetail({items: [buildSaleItem({productName})]}));

  expect(page.text.replaceAll('\n', '')).toContain(`${productName}4 × Rp4,000Rp16,000`);
  expect(findMisplacedText(page)).toEqual([]);
});

it('keeps the largest amounts clear of their labels', async () => {
  const item = buildSaleItem({unitPrice: 10_000_000, qty: 100_000});

  const [page] = await printReceipt(buildSaleDetail({items: [item], total: item.lineTotal}));

  expect(page.text).toContain('100,000 × Rp10,000,000\nRp1,000,000,000,000');
  expect(findMisplacedText(page)).toEqual([]);
});

it('fits 300 items on one page', async () => {
  const items = Array.from({length: 300}, () => buildSaleItem());

  const pages = await printReceipt(buildSaleDetail({items}));

  expect(pages).toHaveLength(1);
  expect(pages[0].text).toContain('Thank you');
});
