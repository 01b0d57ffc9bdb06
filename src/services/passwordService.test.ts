import {pbkdf2Sync} from 'node:crypto';
import {DEMO_PASSWORD, OTHER_PASSWORD} from '../../dev/demoPassword';
import {createTestContext} from '../../test/helpers/createTestContext';
import {createTestSchool} from '../../test/helpers/factories';
import {
  InvalidInputError,
  LockedOutError,
  StorageError,
  WrongPasswordError,
} from '../models/errors';
import {changePassword, createPasswordGuard, getPasswordCredentials} from './passwordService';
import {openDeviceDb} from './storage/deviceDb';

let context;
let dependencies;
let credentials;
let guard;

beforeEach(async () => {
  context = await createTestContext();
  await createTestSchool(context);
  credentials = await getPasswordCredentials(context.db);
  dependencies = {...context, deviceDb: await openDeviceDb(context)};
  guard = createPasswordGuard(dependencies);
});

/** Resolves to the error of each attempt. The attempts start concurrently. */
function enterWrongPassword(attemptCount) {
  return Promise.all(
    Array.from({length: attemptCount}, () =>
      guard.verifyPassword(credentials, OTHER_PASSWORD).catch(error => error),
    ),
  );
}

it('stores PBKDF2-SHA256 with a 16-byte salt and 100,000 iterations', () => {
  const salt = Buffer.from(credentials.passwordSalt, 'hex');

  expect(salt).toHaveLength(16);
  expect(credentials.passwordHash).toBe(
    pbkdf2Sync(DEMO_PASSWORD, salt, 100_000, 32, 'sha256').toString('hex'),
  );
});

describe('createPasswordGuard', () => {
  it('counts down the attempts and locks out on the fifth', async () => {
    const errors = await enterWrongPassword(5);

    expect(errors.map(error => error.details)).toEqual([
      {remainingAttemptCount: 4},
      {remainingAttemptCount: 3},
      {remainingAttemptCount: 2},
      {remainingAttemptCount: 1},
      {remainingSeconds: 60},
    ]);
  });

  it('resets the count after the correct password, also on the fifth attempt', async () => {
    await enterWrongPassword(4);

    await guard.verifyPassword(credentials, DEMO_PASSWORD);

    expect(await enterWrongPassword(1)).toMatchObject([{details: {remainingAttemptCount: 4}}]);
  });

  it('rejects the correct password during a lockout', async () => {
    await enterWrongPassword(5);
    context.clock.advanceTime(59_999);

    await expect(guard.verifyPassword(credentials, DEMO_PASSWORD)).rejects.toEqual(
      new LockedOutError({remainingSeconds: 1}),
    );
  });

  it('allows five new attempts after 60 seconds', async () => {
    await enterWrongPassword(5);
    context.clock.advanceTime(60_000);

    expect(await enterWrongPassword(1)).toMatchObject([{details: {remainingAttemptCount: 4}}]);
  });

  it('does not extend a lockout for attempts made during it', async () => {
    await enterWrongPassword(5);
    context.clock.advanceTime(40_000);

    await enterWrongPassword(1);

    expect(await guard.getLockoutSeconds()).toBe(20);
  });

  it.each(['2027-01-10T08:41:07+07:00', '2027-01-11T09:41:07+07:00'])(
    'keeps the lockout duration when the wall clock is set to %s',
    async timestamp => {
      await enterWrongPassword(5);
      context.clock.advanceTime(15_000);

      context.clock.setTime(timestamp);

      expect(await guard.getLockoutSeconds()).toBe(45);
    },
  );

  it('starts the lockout again after a restart', async () => {
    await enterWrongPassword(5);
    context.clock.advanceTime(50_000);

    expect(await createPasswordGuard(dependencies).getLockoutSeconds()).toBe(60);
  });

  it('refuses the correct password when the attempt cannot be counted', async () => {
    await dependencies.deviceDb.run('PRAGMA query_only = ON');

    await expect(guard.verifyPassword(credentials, DEMO_PASSWORD)).rejects.toThrow(StorageError);
  });

  it('counts an attempt whose hash never completes', async () => {
    await new Promise(onHashStart => {
      const hashPassword = () => new Promise(() => onHashStart(undefined));
      const crypto = {...context.crypto, hashPassword};
      createPasswordGuard({...dependencies, crypto}).verifyPassword(credentials, OTHER_PASSWORD);
    });

    expect(await enterWrongPassword(1)).toMatchObject([{details: {remainingAttemptCount: 3}}]);
  });
});

describe('changePassword', () => {
  it('replaces the password', async () => {
    await changePassword(context, guard, {
      currentPassword: DEMO_PASSWORD,
      password: OTHER_PASSWORD,
    });

    const changed = await getPasswordCredentials(context.db);
    await expect(guard.verifyPassword(changed, OTHER_PASSWORD)).resolves.toBeUndefined();
    await expect(guard.verifyPassword(changed, DEMO_PASSWORD)).rejects.toThrow(WrongPasswordError);
  });

  it('keeps the password when the current one is wrong', async () => {
    const input = {currentPassword: OTHER_PASSWORD, password: OTHER_PASSWORD};

    await expect(changePassword(context, guard, input)).rejects.toThrow(WrongPasswordError);
    expect(await getPasswordCredentials(context.db)).toEqual(credentials);
  });

  it('rejects a new password of five characters', async () => {
    const input = {currentPassword: DEMO_PASSWORD, password: OTHER_PASSWORD.slice(0, 5)};

    await expect(changePassword(context, guard, input)).rejects.toThrow(InvalidInputError);
  });
});
