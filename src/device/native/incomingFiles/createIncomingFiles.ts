import { createSerialQueue } from '../../../domain/tasks/serialQueue';
import type { ExternalFile, IncomingFiles } from '../../services';

/** A platform's queue of the files that other apps have sent. */
export interface IncomingFileSource {
  /** Calls `listener` whenever the queue may have grown, for the lifetime of the app. */
  addChangeListener(listener: () => void): void;
  /** Removes and returns the queued files. Calls never overlap. */
  takeFiles(): Promise<ExternalFile[]>;
}

/** Delivers each file of `source` once, to the newest subscriber, or buffers it until there is one. */
export function createIncomingFiles(source: IncomingFileSource): IncomingFiles {
  const enqueue = createSerialQueue();
  const listeners = new Set<(files: ExternalFile[]) => void>();
  const bufferedFiles: ExternalFile[] = [];

  async function deliverFiles() {
    bufferedFiles.push(...(await enqueue(source.takeFiles)));
    const newestListener = [...listeners].pop();
    if (newestListener && bufferedFiles.length > 0) newestListener(bufferedFiles.splice(0));
  }

  source.addChangeListener(deliverFiles);
  return {
    subscribe(listener) {
      listeners.add(listener);
      void deliverFiles();
      return () => void listeners.delete(listener);
    },
  };
}
