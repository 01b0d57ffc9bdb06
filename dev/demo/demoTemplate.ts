import {createHash} from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
} from 'node:fs';
import {join} from 'node:path';
import {CANTEEN_MIGRATIONS} from '../../src/database/migrations';
import {getDay} from '../../src/utils/calendar';
import {createNodeServices} from '../../test/platform/nodeServices';
import {createTestClock} from '../../test/platform/testClock';
import {DATA_DIRECTORY} from '../dataPaths';
import {DEMO_PASSWORD} from '../demoPassword';
import {createInstallData} from '../installData';
import {populateDemoSchool} from './populateDemoSchool';

/** The preview's template ends now, and the tests' template at a fixed time. */
type TemplateKind = 'preview' | 'test';

/** Changes with the day, the schema and the code in this directory. */
export function getDemoVersion(endTimestamp: string): string {
  const hash = createHash('sha256').update(JSON.stringify([CANTEEN_MIGRATIONS, DEMO_PASSWORD]));
  readdirSync(__dirname).forEach(name => hash.update(readFileSync(join(__dirname, name))));
  return `${getDay(endTimestamp)}-${hash.digest('hex').slice(0, 8)}`;
}

/** Returns the root directory of an install with the demo school, which is built once a version. */
export async function getDemoTemplate(kind: TemplateKind, endTimestamp: string): Promise<string> {
  const kindDirectory = join(DATA_DIRECTORY, 'templates', kind);
  const templateDirectory = join(kindDirectory, getDemoVersion(endTimestamp));
  if (existsSync(templateDirectory)) {
    return templateDirectory;
  }
  rmSync(kindDirectory, {recursive: true, force: true});
  mkdirSync(kindDirectory, {recursive: true});
  const buildDirectory = mkdtempSync(join(kindDirectory, 'build-'));
  const platform = {...createNodeServices(buildDirectory), clock: createTestClock(endTimestamp)};
  await createInstallData(platform, context => populateDemoSchool(context, endTimestamp));
  await platform.files.deletePath(platform.files.cacheDirectory);
  renameSync(buildDirectory, templateDirectory);
  return templateDirectory;
}
