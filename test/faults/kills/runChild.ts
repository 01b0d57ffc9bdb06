import {execFile, spawnSync} from 'node:child_process';
import {join} from 'node:path';
import {promisify} from 'node:util';
import type {SaleDetail} from '../../../src/models/entities';
import {createTemporaryDirectory, deleteDirectory} from '../../helpers/device';

export interface ChildRequest {
  rootDirectory: string;
  task: {type: 'sell'; seed: number} | {type: 'restore'; archivePath: string} | {type: 'undo'};
  /** The index of the file system call that SIGKILL replaces. Null lets the task finish. */
  killIndex: number | null;
}

export interface ChildMessage {
  call?: string;
  acknowledgedSale?: SaleDetail;
}

export interface ChildResult {
  /** Each file system call as its name and paths. After a kill, the last one did not run. */
  calls: string[];
  acknowledgedSales: SaleDetail[];
}

const MODULES_DIRECTORY = join(__dirname, '../../../node_modules');
const CHILD_TIMEOUT_MILLISECONDS = 120_000;

function runChild(bundlePath: string, request: ChildRequest): ChildResult {
  const {signal, status, stdout, stderr} = spawnSync(
    process.execPath,
    [bundlePath, JSON.stringify(request)],
    {encoding: 'utf8', env: {NODE_PATH: MODULES_DIRECTORY}, timeout: CHILD_TIMEOUT_MILLISECONDS},
  );
  if (request.killIndex === null ? status !== 0 : signal !== 'SIGKILL') {
    throw new Error(
      `Request ${JSON.stringify(request)} ended with status ${status}, signal ${signal}: ${stderr}`,
    );
  }
  const lines = stdout.trim().split('\n');
  const messages: ChildMessage[] = lines.map(line => JSON.parse(line));
  return {
    calls: messages.flatMap(message => message.call ?? []),
    acknowledgedSales: messages.flatMap(message => message.acknowledgedSale ?? []),
  };
}

/**
 * Registers hooks that bundle childProcess.ts once, and returns the function that runs it. Vite
 * allows one build per project at a time, so only one test file can call this.
 */
export function setUpChildProcess(): (request: ChildRequest) => ChildResult {
  const outputDirectory = createTemporaryDirectory();

  beforeAll(() =>
    promisify(execFile)(join(MODULES_DIRECTORY, '.bin/vite'), [
      'build',
      `--config=${join(__dirname, 'vite.config.mts')}`,
      `--outDir=${outputDirectory}`,
    ]),
  );
  afterAll(() => deleteDirectory(outputDirectory));

  return request => runChild(join(outputDirectory, 'childProcess.cjs'), request);
}
