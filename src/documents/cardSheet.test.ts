import {createHash} from 'node:crypto';
import {buildDocumentContext, createLogoDataUri} from '../../test/pdf/documentFixtures';
import {findMisplacedText} from '../../test/pdf/findMisplacedText';
import {printAndReadPages, printDocument} from '../../test/pdf/printDocument';
import {PIXELS_PER_MILLIMETRE, rasterizePdf} from '../../test/pdf/readPdf';
import {scanCardSheets} from '../../test/pdf/scanCardSheets';
import type {CardHolder} from './cardLayout';
import {buildCardSheets, renderCardPage, type PrintableCard} from './cardSheet';

function buildCard(overrides: Partial<CardHolder> = {}, payloadByteCount = 55): PrintableCard {
  // Arbitrary bytes, like a ciphertext, but the same in every run.
  const bytes = createHash('shake256', {outputLength: payloadByteCount}).digest();
  return {
    student: {name: 'Ahmad Fauzi', studentNo: '240117', className: '8A', ...overrides},
    payload: `KP1.${bytes.toString('base64url')}`,
  };
}

function buildSheet(cards: PrintableCard[], context = buildDocumentContext()) {
  return buildCardSheets([renderCardPage(cards, context)], context);
}

it('shows the school, the name, the number and the class', async () => {
  const [page] = await printAndReadPages(buildSheet([buildCard()]));

  expect(page.text).toContain(
    'Pondok Pesantren Al-Hikmah\nSTUDENT CARD\nAhmad Fauzi\nNUMBER\n240117\nCLASS\n8A',
  );
});

it('omits the class label for a student without a class', async () => {
  const [page] = await printAndReadPages(buildSheet([buildCard({className: null})]));

  expect(page.text).toMatch(/NUMBER\n240117$/);
});

it('prints special characters literally', async () => {
  const [page] = await printAndReadPages(buildSheet([buildCard({name: `Ma'ruf <b> & "A"`})]));

  expect(page.text).toContain(`Ma'ruf <b> & "A"`);
});

it('marks cuts for ten CR80 cards', async () => {
  const sheet = buildSheet(Array.from({length: 10}, () => buildCard()));

  const [cards] = await scanCardSheets(await printDocument(sheet));

  expect(cards).toHaveLength(10);
  for (const {width, height} of cards) {
    expect(Math.abs(width - 85.6)).toBeLessThanOrEqual(0.2);
    expect(Math.abs(height - 54)).toBeLessThanOrEqual(0.2);
  }
});

it('encodes the shortest and the longest payload readably', async () => {
  const cards = [buildCard({}, 49), buildCard({}, 180)];

  const [scannedCards] = await scanCardSheets(await printDocument(buildSheet(cards)));

  expect(scannedCards.map(card => card.payload)).toEqual(cards.map(card => card.payload));
});

describe('with the longest texts', () => {
  const card = buildCard({
    name: 'W'.repeat(80),
    studentNo: '8'.repeat(30),
    className: 'M'.repeat(30),
  });
  const sheet = buildSheet([card, card], buildDocumentContext({schoolName: 'Q'.repeat(80)}));

  it('prints them in full without collisions', async () => {
    const [page] = await printAndReadPages(sheet);

    expect(page.text.replaceAll('\n', '')).toContain(
      `${'Q'.repeat(80)}STUDENT CARD${'W'.repeat(80)}NUMBER${'8'.repeat(30)}CLASS${'M'.repeat(30)}`,
    );
    expect(findMisplacedText(page)).toEqual([]);
  });

  it('keeps the QR code readable', async () => {
    const [scannedCards] = await scanCardSheets(await printDocument(sheet));

    expect(scannedCards.map(({payload}) => payload)).toEqual([card.payload, card.payload]);
  });
});

it('draws the logo on later pages too', async () => {
  const context = buildDocumentContext({logoDataUri: await createLogoDataUri('#FF0000')});
  const page = renderCardPage([buildCard()], context);
  const logoCenter = {x: 27 * PIXELS_PER_MILLIMETRE, y: 20 * PIXELS_PER_MILLIMETRE};

  const [, secondPage] = await rasterizePdf(
    await printDocument(buildCardSheets([page, page], context)),
  );

  const offset = (logoCenter.y * secondPage.width + logoCenter.x) * 4;
  expect([...secondPage.rgba.subarray(offset, offset + 3)]).toEqual([255, 0, 0]);
});
