import dayjs from 'dayjs';
import { LOG_ACTION_LABELS, type LogEntry } from './logEntry';

const LINE_BREAKS_AND_TABS = /[\t-\r\u0085\u2028\u2029]+/g;

/** Returns one tab-separated line for each entry: ISO 8601 local time, action and detail. */
export function formatLogText(entries: readonly LogEntry[]): string {
  return entries
    .map(({ at, action, detail }) => {
      const singleLineDetail = detail.replace(LINE_BREAKS_AND_TABS, ' ');
      return `${dayjs(at).format()}\t${LOG_ACTION_LABELS[action]}\t${singleLineDetail}\n`;
    })
    .join('');
}
