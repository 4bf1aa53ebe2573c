import type { ShareOutcome } from '../../device/services';
import { formatLogText } from '../../domain/log/formatLogText';
import { createCheckpoint, type TaskOptions } from '../../domain/tasks/task';
import { formatCount } from '../../domain/text/formatNumbers';
import type { AppThunk } from '../../state/store';
import { shareExport } from '../exports/shareExport';

const PAGE_SIZE = 250;

/** Shares the whole log, oldest entry first, whatever filter the screen shows. */
export function exportLog(options: TaskOptions = {}): AppThunk<ShareOutcome> {
  return async (dispatch, _getState, { repository }) => {
    const passCheckpoint = createCheckpoint(options);
    const pageTexts = ['Dyeline log\n\n'];
    const entryCount = await repository.read(({ log }) => log.count());
    for (let offset = 0; offset < entryCount; offset += PAGE_SIZE) {
      const page = { offset, limit: PAGE_SIZE };
      const entries = await repository.read(({ log }) => log.list({ order: 'oldestFirst' }, page));
      pageTexts.push(formatLogText(entries));
      await passCheckpoint(offset / entryCount);
    }
    return dispatch(
      shareExport({
        baseName: 'dyeline-log',
        extension: 'txt',
        content: { kind: 'text', text: pageTexts.join('') },
        logTargetId: null,
        logDetail: `Log as text, ${formatCount(entryCount, 'entry', 'entries')}`,
      }),
    );
  };
}
