import fc from 'fast-check';
import {CARD_PREFIX} from '../../../src/models/cards';
import {ForeignCardError} from '../../../src/models/errors';
import {resolveCard} from '../../../src/services/cardService';
import {createTestContext} from '../../helpers/createTestContext';
import {createTestCard, createTestSchool, createTestStudent} from '../../helpers/factories';
import {IS_LONG_RUN, printLongRunCounts, TIMEOUT_MILLISECONDS} from '../../helpers/runSize';
import {createRandomText, DATABASE_PARAMETERS} from './randomText';

const PRINTABLE_CHARACTERS = Array.from({length: 95}, (_, index) =>
  String.fromCharCode(32 + index),
);
/** Their payloads end with 0, 2 and 4 unused bits, which a base64 decoder ignores. */
const STUDENT_NUMBERS = ['1', '12', '123'];

jest.setTimeout(TIMEOUT_MILLISECONDS);

let context;
let cards;

beforeEach(async () => {
  context = await createTestContext();
  await createTestSchool(context);
  cards = [];
  for (const studentNo of STUDENT_NUMBERS) {
    cards.push(await createTestCard(context, await createTestStudent(context, {studentNo})));
  }
});

function isRefused(payload) {
  return resolveCard(context, payload).then(
    () => false,
    error => error instanceof ForeignCardError,
  );
}

/** Every substitution, deletion and insertion of one character, and every truncation. */
function listAlterations(card) {
  const alterations = [...card].flatMap((_, index) => {
    const [head, tail] = [card.slice(0, index), card.slice(index + 1)];
    const isExhaustive = IS_LONG_RUN || tail === '';
    const characters = isExhaustive ? PRINTABLE_CHARACTERS : ['A', 'b', '-', '+', '=', ' '];
    const replacements = characters.flatMap(character => [character, character + card[index]]);
    return [head, head + tail, ...replacements.map(replacement => head + replacement + tail)];
  });
  return alterations.filter(text => text.trim() !== card);
}

it('refuses any text as a foreign card', async () => {
  const text = createRandomText([CARD_PREFIX, 'AAAA', '-', '_', '=', '+', '/']);
  const base64url = fc
    .uint8Array({maxLength: 80, size: 'max'})
    .map(bytes => Buffer.from(bytes).toString('base64url'));
  const prefixedText = fc.oneof(text, base64url).map(suffix => CARD_PREFIX + suffix);

  await fc.assert(fc.asyncProperty(fc.oneof(text, prefixedText), isRefused), DATABASE_PARAMETERS);
});

it('refuses a card with one altered character', async () => {
  const alterations = cards.flatMap(listAlterations);

  const results = await Promise.all(alterations.map(isRefused));

  expect(alterations.filter((_, index) => !results[index])).toEqual([]);
  printLongRunCounts('Altered cards', {alterationCount: alterations.length});
});

it("refuses the start of one student's card joined to the end of another's", async () => {
  const [firstCard, secondCard] = cards;
  const joinedCards = [...firstCard]
    .map((_, index) => firstCard.slice(0, index) + secondCard.slice(index))
    .filter(text => !cards.includes(text));

  expect(await Promise.all(joinedCards.map(isRefused))).not.toContain(false);
});
