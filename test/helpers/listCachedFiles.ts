import {readdirSync} from 'node:fs';
import type {Files} from '../../src/platform/types';

export function listCachedFiles(files: Files, extension: '.pdf' | '.zip'): string[] {
  const paths = readdirSync(files.cacheDirectory, {recursive: true, encoding: 'utf8'});
  return paths.filter(path => path.endsWith(extension));
}
