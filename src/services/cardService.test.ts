import {createDecipheriv} from 'node:crypto';
import {createTestContext} from '../../test/helpers/createTestContext';
import {
  buildStudentInput,
  createTestCard,
  createTestSchool,
  createTestStudent,
} from '../../test/helpers/factories';
import {ForeignCardError, ReplacedCardError, UnknownCardError} from '../models/errors';
import {
  createCardPayloads,
  isCardPayload,
  regenerateCardKey,
  replaceLostCard,
  resolveCard,
} from './cardService';
import {deleteOrDeactivateStudent, updateStudent} from './studentService';

let context;
let student;
let payload;

beforeEach(async () => {
  context = await createTestContext();
  await createTestSchool(context);
  student = await createTestStudent(context, {studentNo: '00117'});
  payload = await createTestCard(context, student);
});

describe('createCardPayloads', () => {
  it('encodes KP1. and the base64url of nonce, AES-256-GCM ciphertext and tag', async () => {
    const {keyHex} = await context.db.get('SELECT hex(cardKey) AS keyHex FROM School');
    const bytes = Buffer.from(payload.slice(4), 'base64url');
    const key = Buffer.from(keyHex, 'hex');
    const decipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(0, 12));
    decipher.setAuthTag(bytes.subarray(-16));

    const plaintext = Buffer.concat([decipher.update(bytes.subarray(12, -16)), decipher.final()]);

    expect(payload).toMatch(/^KP1\.[\w-]+$/);
    expect(plaintext.toString()).toBe('{"s":1,"n":"00117","c":1}');
  });

  it('uses a new nonce for each card', async () => {
    expect(await createTestCard(context, student)).not.toBe(payload);
  });

  it('gives each student a card that resolves to that student', async () => {
    const students = [await createTestStudent(context), student];

    const cards = await createCardPayloads(context, students);

    const resolved = await Promise.all(cards.map(card => resolveCard(context, card.payload)));
    expect(resolved).toEqual(students);
  });

  it('keeps an earlier card valid', async () => {
    await createTestCard(context, student);

    expect(await resolveCard(context, payload)).toEqual(student);
  });
});

describe('resolveCard', () => {
  it("accepts a keyboard scanner's trailing newline", async () => {
    expect(await resolveCard(context, `${payload}\r\n`)).toEqual(student);
  });

  it('rejects the card of another school', async () => {
    const otherContext = await createTestContext();
    await createTestSchool(otherContext);

    await expect(resolveCard(otherContext, payload)).rejects.toThrow(ForeignCardError);
  });

  it.each(['', 'KP1.', 'KP1.AAAA', 'KP1.é!', '8991234567891'])('rejects "%s"', async code => {
    await expect(resolveCard(context, code)).rejects.toThrow(ForeignCardError);
  });

  it('rejects a card with any one character altered', async () => {
    for (let index = 0; index < payload.length; index += 1) {
      const replacement = payload[index] === 'A' ? 'B' : 'A';
      const altered = payload.slice(0, index) + replacement + payload.slice(index + 1);

      await expect(resolveCard(context, altered)).rejects.toThrow(ForeignCardError);
    }
  });

  it('rejects a replaced card', async () => {
    await replaceLostCard(context, student.id);

    await expect(resolveCard(context, payload)).rejects.toThrow(ReplacedCardError);
  });

  it('accepts the replacement of a lost card', async () => {
    const updated = await replaceLostCard(context, student.id);

    expect(await resolveCard(context, await createTestCard(context, updated))).toEqual(updated);
  });

  it('rejects a card from before the key was regenerated', async () => {
    await regenerateCardKey(context);

    await expect(resolveCard(context, payload)).rejects.toThrow(ForeignCardError);
  });

  it('rejects a card whose id now has another student number', async () => {
    await updateStudent(context, student.id, buildStudentInput({studentNo: '00999'}));

    await expect(resolveCard(context, payload)).rejects.toThrow(UnknownCardError);
  });

  it("rejects a deleted student's card when a new student has that number", async () => {
    await deleteOrDeactivateStudent(context, student.id);
    await createTestStudent(context, {studentNo: student.studentNo});

    await expect(resolveCard(context, payload)).rejects.toThrow(UnknownCardError);
  });
});

it('distinguishes a card from a barcode', () => {
  expect([payload, '8991234567891'].map(isCardPayload)).toEqual([true, false]);
});
