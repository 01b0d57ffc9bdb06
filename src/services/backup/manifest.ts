import {z} from 'zod';
import {SCHEMA_VERSION} from '../../database/migrations';
import {InvalidBackupError} from './errors';

export const MANIFEST_FILE_NAME = 'manifest.json';
export const BACKUP_FORMAT = 1;

/** The one field that every future format keeps. */
const formatSchema = z.object({format: z.int().positive()});

const manifestSchema = z.strictObject({
  format: z.literal(BACKUP_FORMAT),
  schemaVersion: z.int().positive(),
  createdAt: z.iso.datetime({offset: true}),
  dbSha256: z.string().regex(/^[0-9a-f]{64}$/),
});

export type Manifest = z.infer<typeof manifestSchema>;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new InvalidBackupError('altered', `${MANIFEST_FILE_NAME}: ${String(error)}`);
  }
}

export function parseManifest(text: string): Manifest {
  const json = parseJson(text);
  const format = formatSchema.safeParse(json).data?.format;
  if (format !== undefined && format > BACKUP_FORMAT) {
    throw new InvalidBackupError('newerVersion', `format ${format} exceeds ${BACKUP_FORMAT}`);
  }
  const {data: manifest, error} = manifestSchema.safeParse(json);
  if (error) {
    throw new InvalidBackupError('altered', `${MANIFEST_FILE_NAME}: ${z.prettifyError(error)}`);
  }
  if (manifest.schemaVersion > SCHEMA_VERSION) {
    const finding = `schemaVersion ${manifest.schemaVersion} exceeds ${SCHEMA_VERSION}`;
    throw new InvalidBackupError('newerVersion', finding);
  }
  return manifest;
}
