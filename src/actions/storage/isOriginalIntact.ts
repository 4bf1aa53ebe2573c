import type { FileSystem } from '../../device/fileSystem';
import type { TraceRecord } from '../../domain/trace/traceRecord';

/** False when the trace's imported file is missing, is unreadable or has another checksum. */
export async function isOriginalIntact(
  files: FileSystem,
  { sourceFile, sha256 }: TraceRecord,
): Promise<boolean> {
  const actualSha256 = await files.hashFile({ area: 'data', path: sourceFile }).catch(() => null);
  return actualSha256 === sha256;
}
