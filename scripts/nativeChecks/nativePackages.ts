import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

interface PackageLock {
  /** Keyed by the package's directory, relative to the project. */
  packages: Record<string, {dev?: boolean}>;
}

export interface NativePackage {
  name: string;
  directory: string;
}

function hasNativeCode(directory: string): boolean {
  // An optional dependency for another operating system is in the lock file but not on disk.
  return (
    existsSync(directory) &&
    readdirSync(directory).some(name => name === 'android' || name.endsWith('.podspec'))
  );
}

/** Includes transitive dependencies, which React Native does not autolink. */
export function listNativePackages(projectDirectory: string): NativePackage[] {
  const lockPath = join(projectDirectory, 'package-lock.json');
  const {packages}: PackageLock = JSON.parse(readFileSync(lockPath, 'utf8'));
  return Object.entries(packages)
    .filter(([path, {dev}]) => path.startsWith('node_modules/') && !dev)
    .map(([path]) => ({
      name: path.replace(/^.*node_modules\//, ''),
      directory: join(projectDirectory, path),
    }))
    .filter(({name, directory}) => name !== 'react-native' && hasNativeCode(directory));
}
