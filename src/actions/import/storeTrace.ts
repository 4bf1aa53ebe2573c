import type { Batch } from '../../domain/batches/batch';
import type { ImportOutcome } from '../../domain/batches/importReport';
import { throwIfCancelled } from '../../domain/tasks/task';
import { formatCount } from '../../domain/text/formatNumbers';
import { buildTraceRecord } from '../../domain/trace/buildTraceRecord';
import { TRACE_FORMAT_LABELS, type DecodedTrace } from '../../domain/trace/decodedTrace';
import type { TraceRecord } from '../../domain/trace/traceRecord';
import type { Stores } from '../../storage/repository';
import { requireTrace } from '../storage/requireTrace';
import type { ImportContext } from './importContext';
import type { SourceFile } from './withSourceFiles';

interface NewTrace {
  decoded: DecodedTrace;
  /** Already holds the bytes that `decoded` came from. */
  sourceFile: SourceFile;
  fileName: string;
  name: string;
  batch: Batch | null;
}

/**
 * Commits a trace, its channels and its log entry, unless its name and bytes are in the library.
 * It does not refresh queries: `importFiles` does that once, not for each trace of a plate.
 */
export async function storeTrace(
  context: ImportContext,
  { decoded, sourceFile, fileName, name, batch }: NewTrace,
): Promise<ImportOutcome> {
  const identity = {
    id: sourceFile.traceId,
    name,
    // Apple's file systems decompose accents, which would hide a duplicate.
    fileName: fileName.normalize('NFC'),
    sourceFile: sourceFile.location.path,
    sha256: await context.files.hashFile(sourceFile.location),
    importedAt: context.importedAt,
    isSample: context.isSample,
    batchId: batch?.id ?? null,
  };
  const trace = buildTraceRecord(decoded, identity, context.trim);

  return context.repository.write(async stores => {
    throwIfCancelled(context);
    const existing = await stores.traceSummaries.findDuplicate(trace.fileName, trace.sha256);
    if (existing) {
      if (batch && existing.batchId === null) await addToBatch(stores, existing.id, batch);
      return {
        status: 'duplicate',
        fileName,
        record: { kind: 'trace', id: existing.id, name: existing.name },
      };
    }
    if (batch) await ensureBatch(stores, batch);
    await stores.traces.insert(trace);
    await stores.channels.insert(trace.id, decoded.channels);
    await stores.log.append({
      action: 'import',
      targetId: trace.id,
      detail: describeImport(trace, batch),
    });
    return { status: 'imported', fileName, record: { kind: 'trace', id: trace.id, name } };
  });
}

async function ensureBatch({ batches }: Stores, batch: Batch): Promise<void> {
  if (!(await batches.get(batch.id))) await batches.put(batch);
}

/** A read that was first imported alone would otherwise be missing from its plate and its pair. */
async function addToBatch(stores: Stores, traceId: string, batch: Batch): Promise<void> {
  const trace = await requireTrace(stores, traceId);
  await ensureBatch(stores, batch);
  await stores.traces.update({ ...trace, batchId: batch.id });
  const detail = `${trace.fileName}: already in the library, added to batch ${batch.name}`;
  await stores.log.append({ action: 'import', targetId: traceId, detail });
}

function describeImport(trace: TraceRecord, batch: Batch | null): string {
  const facts = [TRACE_FORMAT_LABELS[trace.format], formatCount(trace.calls.length, 'base')];
  if (trace.isSample) facts.push('sample data');
  if (batch) facts.push(`batch ${batch.name}`);
  return `${trace.fileName}: ${facts.join(', ')}`;
}
