/** Runs the app's restore validation on a file: `npm run backup:verify -- FILE`. */
import {mkdtempSync, rmSync, statSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';
import {systemClock} from '../src/platform/systemClock';
import {InvalidBackupError, type InvalidBackupCause} from '../src/services/backup/errors';
import {stageBackup, type StagedBackup} from '../src/services/backup/stageBackup';
import {createFormatter} from '../src/utils/format';
import {createNodeServices} from '../test/platform/nodeServices';

const CAUSE_DESCRIPTIONS: Record<InvalidBackupCause, string> = {
  unreadable: 'not a zip file, or truncated',
  notBackup: 'not a Sangu backup',
  incomplete: 'incomplete',
  altered: 'altered',
  tooLarge: 'larger than a backup can be',
  newerVersion: 'made by a newer version',
};

function formatSummary({manifest, summary, imageCount}: StagedBackup): string {
  const {formatNumber, formatRupiah} = createFormatter('en');
  return [
    'Backup is valid',
    `School:         ${summary.schoolName}`,
    `Created:        ${manifest.createdAt}`,
    `Schema version: ${manifest.schemaVersion}`,
    `Sales:          ${formatNumber(summary.saleCount)}`,
    `Students:       ${formatNumber(summary.studentCount)}`,
    `Products:       ${formatNumber(summary.productCount)}`,
    `Balances:       ${formatRupiah(summary.totalBalance)}`,
    `Images:         ${formatNumber(imageCount)}`,
  ].join('\n');
}

function formatFailure(error: unknown): string {
  if (!(error instanceof InvalidBackupError)) {
    return `Backup could not be checked: ${error instanceof Error ? error.message : error}`;
  }
  const {cause, finding} = error.details;
  return `Backup file is damaged or not valid\nCause: ${CAUSE_DESCRIPTIONS[cause]} (${finding})`;
}

async function verifyBackup(fileArguments: string[]): Promise<string> {
  const [file] = fileArguments;
  if (file === undefined || fileArguments.length > 1) {
    throw new Error('expected one file. Usage: npm run backup:verify -- FILE');
  }
  // npm runs scripts in the project root, and reports the caller's directory as INIT_CWD.
  const archivePath = resolve(process.env.INIT_CWD ?? '.', file);
  if (!statSync(archivePath, {throwIfNoEntry: false})?.isFile()) {
    throw new Error(`${archivePath} is not a file`);
  }
  const rootDirectory = mkdtempSync(join(tmpdir(), 'sangu-verify-'));
  try {
    const platform = {...createNodeServices(rootDirectory), clock: systemClock};
    return formatSummary(await stageBackup(platform, archivePath));
  } finally {
    rmSync(rootDirectory, {recursive: true, force: true});
  }
}

verifyBackup(process.argv.slice(2)).then(console.log, (error: unknown) => {
  console.error(formatFailure(error));
  process.exitCode = 1;
});
