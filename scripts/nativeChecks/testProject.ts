import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';

/** Runs `callback` on a temporary directory that holds `files`, keyed by relative path. */
export function withTestProject<Result>(
  files: Record<string, string>,
  callback: (projectDirectory: string) => Result,
): Result {
  const projectDirectory = mkdtempSync(join(tmpdir(), 'sangu-project-'));
  try {
    for (const [path, content] of Object.entries(files)) {
      mkdirSync(dirname(join(projectDirectory, path)), {recursive: true});
      writeFileSync(join(projectDirectory, path), content);
    }
    return callback(projectDirectory);
  } finally {
    rmSync(projectDirectory, {recursive: true});
  }
}
