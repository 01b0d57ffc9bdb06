import {existsSync} from 'node:fs';
import {isAbsolute, resolve, sep} from 'node:path';

export function isInsideDirectory(path: string, directory: string): boolean {
  return isAbsolute(path) && (resolve(path) + sep).startsWith(resolve(directory) + sep);
}

export function assertInsideDirectory(path: string, directory: string): void {
  if (!isInsideDirectory(path, directory)) {
    throw new Error(`Expected an absolute path under ${directory} but received ${path}`);
  }
}

export function assertPathIsUnused(path: string): void {
  if (existsSync(path)) {
    throw new Error(`The destination already exists: ${path}`);
  }
}
