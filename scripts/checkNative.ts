/** Checks everything about the phone builds that needs neither the Android SDK nor Xcode. */
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {checkAutolinking} from './nativeChecks/autolinking';
import {checkBundle} from './nativeChecks/bundle';
import {checkCodegen} from './nativeChecks/codegen';
import {checkPermissions} from './nativeChecks/permissions';
import {runChecks} from './nativeChecks/runChecks';

const projectDirectory = process.cwd();
const outputDirectory = mkdtempSync(join(tmpdir(), 'sangu-check-native-'));

const havePassed = runChecks(
  {
    'Android permissions': () => checkPermissions(projectDirectory),
    Autolinking: () => checkAutolinking(projectDirectory),
    Codegen: () => checkCodegen(projectDirectory, outputDirectory),
    'Android release bundle': () => checkBundle(projectDirectory, outputDirectory, 'android'),
    'iOS release bundle': () => checkBundle(projectDirectory, outputDirectory, 'ios'),
  },
  console.log,
);

rmSync(outputDirectory, {recursive: true});
process.exitCode = havePassed ? 0 : 1;
