import {spawnSync} from 'node:child_process';

/** Returns the standard output. Throws with both output streams when `command` fails. */
export function runCommand(command: string, args: string[], workingDirectory: string): string {
  const {status, error, stdout, stderr} = spawnSync(command, args, {
    cwd: workingDirectory,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (status !== 0) {
    throw new Error(`${command} ${args.join(' ')} failed:\n${error ?? stdout + stderr}`);
  }
  return stdout;
}

/** `scriptPath` is relative to the react-native package. */
export function runReactNativeScript(
  scriptPath: string,
  args: string[],
  projectDirectory: string,
): string {
  const script = require.resolve(`react-native/${scriptPath}`);
  return runCommand(process.execPath, [script, ...args], projectDirectory);
}
