/**
 * Everything that the app needs from the device. Paths are absolute, without a `file://` prefix
 * or percent-encoding. Arguments and results of asynchronous methods are JSON values.
 */
import type {ComponentType} from 'react';

export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqliteConnection {
  /** Runs exactly one statement. A failure rejects with SQLite's message text. */
  execute(sql: string, parameters: readonly SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

export interface Sqlite {
  /** `path` is under `Files.documentsDirectory`. A missing file is created. */
  openConnection(path: string): Promise<SqliteConnection>;
}

/** Keys, salts and hashes are lowercase hexadecimal. */
export interface Crypto {
  encryptCard(json: string, keyHex: string): Promise<string>;
  /** Resolves to null when `payload` is malformed or fails authentication. */
  decryptCard(payload: string, keyHex: string): Promise<string | null>;
  hashPassword(password: string, saltHex: string): Promise<string>;
  /** Streams the file at `path`. */
  sha256(path: string): Promise<string>;
  generateRandomHex(byteCount: number): Promise<string>;
}

export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
  byteCount: number;
}

export interface Files {
  /** Persistent storage. */
  readonly documentsDirectory: string;
  /** Purgeable storage, and the only location from which files can be shared. */
  readonly cacheDirectory: string;
  pathExists(path: string): Promise<boolean>;
  /** Recursive and idempotent. */
  createDirectory(path: string): Promise<void>;
  excludeFromCloudBackup(directoryPath: string): Promise<void>;
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  getFileSize(path: string): Promise<number>;
  /** `destinationPath` must not exist. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Renames a file or a directory. `destinationPath` must not exist. */
  movePath(sourcePath: string, destinationPath: string): Promise<void>;
  /** Recursive. A missing `path` is not an error. */
  deletePath(path: string): Promise<void>;
  readFile(path: string, encoding: 'utf8' | 'base64'): Promise<string>;
  writeTextFile(path: string, text: string): Promise<void>;
  getFreeByteCount(): Promise<number>;
  /** Returns a URI that `<Image>` can load. */
  getImageUri(path: string): string;
}

export interface ZipEntry {
  path: string;
  isDirectory: boolean;
  /** The declared uncompressed size. */
  byteCount: number;
}

export interface Zip {
  /** Compresses the contents of `sourceDirectory` at the fastest level into a new file. */
  createArchive(sourceDirectory: string, archivePath: string): Promise<void>;
  listEntries(archivePath: string): Promise<ZipEntry[]>;
  /** Verifies each entry's CRC. `destinationDirectory` is under `Files.documentsDirectory`. */
  extractArchive(archivePath: string, destinationDirectory: string): Promise<void>;
  /** Asks the running operation to reject. It may still complete, or leave partial output. */
  cancelOperation(): Promise<void>;
}

export interface PdfRequest {
  html: string;
  /** The page size in whole points. */
  pageWidth: number;
  pageHeight: number;
}

export interface RenderedPdf {
  /** A temporary file, which the caller moves or deletes. */
  path: string;
  pageCount: number;
}

export interface PdfRenderer {
  /** Calls must not overlap. */
  renderPdf(request: PdfRequest): Promise<RenderedPdf>;
}

/** Android cannot report whether a share completed, so its outcome is `unknown`. */
export type ShareOutcome = 'completed' | 'cancelled' | 'unknown';

/** Paths are under `Files.cacheDirectory`. The recipient sees each file's own name. */
export interface Sharing {
  shareFiles(paths: readonly string[], mimeType: string): Promise<ShareOutcome>;
  saveFile(path: string, mimeType: string): Promise<'saved' | 'cancelled'>;
}

export interface ImageRequest {
  /** The limit for the longer side. Smaller images are re-encoded but not enlarged. */
  maxPixels: number;
  format: 'jpg' | 'png';
}

/** Each method resolves to the path of a temporary copy, or to null when the user cancels. */
export interface Pickers {
  /** The copy is alone in its directory; the caller deletes that directory. */
  pickFile(): Promise<string | null>;
  /** The copy has the extension `request.format` and no metadata. */
  pickImage(request: ImageRequest): Promise<string | null>;
}

export interface CameraPermission {
  /** Never prompts. */
  checkPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
}

export interface Haptics {
  triggerFeedback(kind: 'success' | 'warning'): void;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. The user can change this clock. */
  getWallTime(): number;
  /** Milliseconds since an arbitrary origin. Restarts with the app and excludes device sleep. */
  getMonotonicTime(): number;
  /** Minutes east of UTC: 420 in Jakarta. */
  getUtcOffsetMinutes(): number;
}

export interface Locale {
  /** The device's BCP 47 language tag, such as `id-ID`. */
  getLanguageTag(): string;
}

export type CodeKind = 'barcode' | 'qr';

/** Fills its parent. */
export interface ScannerViewProps {
  codeKinds: readonly CodeKind[];
  isTorchOn: boolean;
  cameraFacing: 'back' | 'front';
  /** Repeats about every 300 ms while a code is in view. */
  onReadCode(code: string): void;
}

/** Fills its parent and shows a single-page PDF. */
export interface PdfViewProps {
  path: string;
  onLoad(): void;
  onError(error: unknown): void;
}

/** Opens when mounted. Days are `YYYY-MM-DD`. */
export interface DatePickerProps {
  day: string;
  minimumDay?: string;
  maximumDay?: string;
  onSelect(day: string): void;
  onDismiss(): void;
}

export interface Platform {
  sqlite: Sqlite;
  crypto: Crypto;
  files: Files;
  zip: Zip;
  pdf: PdfRenderer;
  sharing: Sharing;
  pickers: Pickers;
  camera: CameraPermission;
  haptics: Haptics;
  clock: Clock;
  locale: Locale;
  ScannerView: ComponentType<ScannerViewProps>;
  PdfView: ComponentType<PdfViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
