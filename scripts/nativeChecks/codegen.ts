import {runReactNativeScript} from './runCommand';

/** Throws when React Native cannot generate the native interfaces of a dependency. */
export function checkCodegen(projectDirectory: string, outputDirectory: string): string[] {
  runReactNativeScript(
    'scripts/generate-codegen-artifacts.js',
    [
      `--path=${projectDirectory}`,
      '--targetPlatform=all',
      `--outputPath=${outputDirectory}`,
      // Without this option, React Native's own artifacts are written into node_modules.
      '--forceOutputPath',
    ],
    projectDirectory,
  );
  return [];
}
