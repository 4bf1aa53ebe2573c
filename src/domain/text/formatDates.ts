import dayjs from 'dayjs';

/** Formats a Unix time in milliseconds, or a YYYY-MM-DD string, as "7 Jan 2027". */
export function formatDate(time: number | string): string {
  return dayjs(time).format('D MMM YYYY');
}

/** Formats a Unix time in milliseconds as "7 Jan 2027, 14:05" in the local time zone. */
export function formatDateTime(time: number): string {
  return dayjs(time).format('D MMM YYYY, HH:mm');
}
