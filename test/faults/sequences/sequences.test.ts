import fc from 'fast-check';
import {DomainError, StorageError} from '../../../src/models/errors';
import {findPreviousData, readInactiveDirectory} from '../../../src/services/backup/inactiveData';
import {exportBackup, restoreArchive, undoRestore} from '../../helpers/backup/installActions';
import {launchInstall} from '../../helpers/backup/testInstall';
import {withDeviceCopy} from '../../helpers/device';
import {createTestProduct, createTestSchool, createTestStudent} from '../../helpers/factories';
import {findInvariantViolations} from '../../helpers/findInvariantViolations';
import {interceptOperations} from '../../helpers/interceptOperations';
import {IS_LONG_RUN, printLongRunCounts, SEED, TIMEOUT_MILLISECONDS} from '../../helpers/runSize';
import {setUpDeviceTemplate} from '../deviceTemplate';
import {ROW_COUNT, stepSequence} from './arbitraries';
import {performWrite, readModel} from './canteenApp';
import {applyWrite} from './canteenModel';

const SEQUENCE_COUNT = IS_LONG_RUN ? 150 : 15;
const MILLISECONDS_PER_HOUR = 3_600_000;

jest.setTimeout(TIMEOUT_MILLISECONDS);

const counts = {accepted: 0, refused: 0, backup: 0, restore: 0, undo: 0};
let initialBackup;

const templateDirectory = setUpDeviceTemplate(async install => {
  await install.store.initialize(async context => {
    await createTestSchool(context);
    for (let index = 0; index < ROW_COUNT; index += 1) {
      await createTestProduct(context, {price: 1_000, stock: 12});
      await createTestStudent(context, {balance: 10_000});
    }
  });
  const {path} = await exportBackup(install);
  initialBackup = {path, possibleModels: [await readModel(install.context.db)]};
});

/** Starts the step's writes during `task`. Returns the task's result and the writes' outcomes. */
async function runConcurrently(session, step, task) {
  const {context} = session.install;
  let pendingOutcomes;
  const startWrites = () =>
    (pendingOutcomes ??= Promise.allSettled(
      step.writes.map(write => performWrite(context, write, session.model)),
    ));
  let operationCount = 0;
  session.onOperation = () => {
    if (operationCount++ === step.startIndex) {
      startWrites();
    }
  };
  const result = await task();
  return {result, outcomes: await startWrites()};
}

/** Asserts that the app accepted the same writes as the model, and returns the new model. */
function applyWrites(displayedModel, writes, outcomes) {
  const model = structuredClone(displayedModel);
  for (const [index, write] of writes.entries()) {
    const {status, reason} = outcomes[index];
    const isAccepted = applyWrite(model, write, displayedModel);
    expect({write, status}).toEqual({write, status: isAccepted ? 'fulfilled' : 'rejected'});
    if (!isAccepted) {
      expect(reason).toBeInstanceOf(DomainError);
      expect(reason).not.toBeInstanceOf(StorageError);
    }
    counts[isAccepted ? 'accepted' : 'refused'] += 1;
  }
  return model;
}

async function runWrites(session, step) {
  const {outcomes} = await runConcurrently(session, step, async () => undefined);
  session.model = applyWrites(session.model, step.writes, outcomes);
}

async function runBackup(session, step) {
  const modelBefore = session.model;
  const {result, outcomes} = await runConcurrently(session, step, () =>
    exportBackup(session.install),
  );
  session.model = applyWrites(modelBefore, step.writes, outcomes);
  session.backups.push({path: result.path, possibleModels: [modelBefore, session.model]});
  counts.backup += 1;
}

/** A write that overlaps the swap is refused by the closed database, or is in the previous data. */
async function replaceData(session, step, task, possibleModels) {
  const {install} = session;
  const {outcomes} = await runConcurrently(session, step, task);
  const isClosed = outcomes.every(outcome => outcome.reason instanceof StorageError);
  session.previousModel = applyWrites(session.model, isClosed ? [] : step.writes, outcomes);

  const {directory} = await findPreviousData(install.platform);
  const previousData = await readInactiveDirectory(install.platform, directory, readModel);
  expect(previousData).toEqual(session.previousModel);
  session.model = await readModel(install.context.db);
  expect(possibleModels).toContainEqual(session.model);
  counts[step.task] += 1;
}

function runStep(session, step) {
  const {install, backups, previousModel} = session;
  if (step.task === 'backup') {
    return runBackup(session, step);
  }
  if (step.task === 'restore') {
    const {path, possibleModels} = backups[step.backupIndex % backups.length];
    return replaceData(session, step, () => restoreArchive(install, path), possibleModels);
  }
  if (step.task === 'undo' && previousModel) {
    return replaceData(session, step, () => undoRestore(install), [previousModel]);
  }
  return runWrites(session, step);
}

async function runSequence(device, steps) {
  const session = {
    model: initialBackup.possibleModels[0],
    backups: [initialBackup],
    onOperation: () => undefined,
  };
  session.install = await launchInstall(interceptOperations(device, () => session.onOperation()));

  for (const step of steps) {
    const wallTime = device.clock.getWallTime() + step.clockShiftHours * MILLISECONDS_PER_HOUR;
    device.clock.setTime(new Date(wallTime).toISOString());

    await runStep(session, step);

    const {db} = session.install.context;
    expect(await readModel(db)).toEqual(session.model);
    expect(await findInvariantViolations(db)).toEqual([]);
  }
}

it('matches the model and keeps every invariant after each step of a random sequence', async () => {
  await fc.assert(
    fc.asyncProperty(stepSequence, steps =>
      withDeviceCopy(templateDirectory, device => runSequence(device, steps)),
    ),
    {seed: SEED, numRuns: SEQUENCE_COUNT, unbiased: true},
  );

  expect(Object.values(counts)).not.toContain(0);
  printLongRunCounts('Sequences', {sequenceCount: SEQUENCE_COUNT, ...counts});
});
