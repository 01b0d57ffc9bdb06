import {readFileSync} from 'node:fs';
import {dirname, join, relative, resolve, sep} from 'node:path';
import {runCommand, runReactNativeScript} from './runCommand';

const METRO_WORKER_COUNT = 2;
const FORBIDDEN_SOURCE_PATTERN = /^(dev|test)\/|(^|\/)node_modules\/react-native-web\//;
const HERMESC_PATHS: Record<string, string> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

export function findForbiddenSources(sourcePaths: string[], projectDirectory: string): string[] {
  return sourcePaths
    .map(path => relative(projectDirectory, resolve(projectDirectory, path)).replaceAll(sep, '/'))
    .filter(path => FORBIDDEN_SOURCE_PATTERN.test(path))
    .map(path => `The bundle contains ${path}`);
}

/** Throws when the bundle uses syntax that Hermes does not support. */
export function compileBytecode(bundlePath: string): void {
  const compilerDirectory = dirname(require.resolve('hermes-compiler/package.json'));
  runCommand(
    `${compilerDirectory}/hermesc/${HERMESC_PATHS[process.platform]}`,
    ['-w', '-O', '-emit-binary', '-max-diagnostic-width=80', `-out=${bundlePath}.hbc`, bundlePath],
    dirname(bundlePath),
  );
}

export function checkBundle(
  projectDirectory: string,
  outputDirectory: string,
  platform: 'android' | 'ios',
): string[] {
  const bundlePath = join(outputDirectory, `${platform}.bundle.js`);
  const sourceMapPath = `${bundlePath}.map`;
  runReactNativeScript(
    'cli.js',
    [
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      // Release builds for Hermes skip minification too.
      '--minify=false',
      `--max-workers=${METRO_WORKER_COUNT}`,
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    projectDirectory,
  );
  compileBytecode(bundlePath);
  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return findForbiddenSources(sources, projectDirectory);
}
