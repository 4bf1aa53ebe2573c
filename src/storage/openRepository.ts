import { createSerialQueue } from '../domain/tasks/serialQueue';
import { migrateDatabase } from './migrations/migrateDatabase';
import type { Repository, Stores } from './repository';
import { runTransaction } from './sql';
import type { SqlDriver } from './sqlDriver';
import { createBatchStore } from './stores/batchStore';
import { createChannelStore } from './stores/channelStore';
import { createLogStore } from './stores/logStore';
import { createOrphanFileStore } from './stores/orphanFileStore';
import { createReferenceStore } from './stores/referenceStore';
import { createResultStore } from './stores/resultStore';
import { createSettingsStore } from './stores/settingsStore';
import { createTraceStore } from './stores/traceStore';
import { createTraceSummaryStore } from './stores/traceSummaryStore';

export async function openRepository(driver: SqlDriver): Promise<Repository> {
  await migrateDatabase(driver);
  const enqueue = createSerialQueue();
  const stores: Stores = {
    traces: createTraceStore(driver),
    traceSummaries: createTraceSummaryStore(driver),
    channels: createChannelStore(driver),
    batches: createBatchStore(driver),
    references: createReferenceStore(driver),
    alignments: createResultStore(driver, 'alignment'),
    consensuses: createResultStore(driver, 'consensus'),
    cloneChecks: createResultStore(driver, 'cloneCheck'),
    log: createLogStore(driver),
    orphanFiles: createOrphanFileStore(driver),
    settings: createSettingsStore(driver),
  };
  return {
    read: operation => enqueue(() => operation(stores)),
    write: operation => enqueue(() => runTransaction(driver, () => operation(stores))),
  };
}
