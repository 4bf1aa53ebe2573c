import type { AppThunk } from '../../state/store';
import { commitChange } from '../storage/commitChange';
import { requireTrace } from '../storage/requireTrace';

export function renameTrace(traceId: string, name: string): AppThunk {
  return commitChange(async stores => {
    const trace = await requireTrace(stores, traceId);
    await stores.traces.update({ ...trace, name });
    const detail = `${trace.name}: renamed to ${name}`;
    await stores.log.append({ action: 'rename', targetId: traceId, detail });
  });
}
