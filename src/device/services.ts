import type { SqlDriver } from '../storage/sqlDriver';
import type { FileLocation, FileSystem } from './fileSystem';

/** A file outside the app's storage, from the picker or from another app. */
export interface ExternalFile {
  /** The display name, with its extension. It is untrusted text and never used as a path. */
  name: string;
  /** Null when the provider does not report a size. */
  byteLength: number | null;
  /** Copies the content into the app's storage. Call it at most once. */
  copyTo(destination: FileLocation): Promise<void>;
  /** Deletes any temporary copy that the system made for the app. Never rejects. */
  release(): Promise<void>;
}

export interface FilePicker {
  /** Resolves with an empty array when the user cancels. */
  pickFiles(options: { allowMultiple: boolean }): Promise<ExternalFile[]>;
}

export interface IncomingFiles {
  /**
   * Delivers each file that another app opens in Dyeline exactly once, including those that
   * launched it. Returns the function that unsubscribes.
   */
  subscribe(listener: (files: ExternalFile[]) => void): () => void;
}

export type ShareOutcome = 'shared' | 'cancelled';

export interface ShareService {
  /** `location` must be in the cache area. The recipient sees the last segment of its path. */
  shareFile(location: FileLocation, mimeType: string): Promise<ShareOutcome>;
}

export interface PdfPrinter {
  /** Renders static, self-contained `html` on A4 pages. */
  printToFile(html: string, destination: FileLocation): Promise<void>;
}

export interface ClipboardService {
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

/** Everything that the app needs from its platform. An entry point builds it and passes it to App. */
export interface Services {
  openDatabase(): Promise<SqlDriver>;
  /** Returns a random UUID. */
  createId(): string;
  files: FileSystem;
  picker: FilePicker;
  incomingFiles: IncomingFiles;
  share: ShareService;
  pdf: PdfPrinter;
  clipboard: ClipboardService;
}
