export const LOG_ACTION_LABELS = {
  import: 'Import',
  trim: 'Trim',
  edit: 'Edit',
  revert: 'Revert',
  align: 'Align',
  consensus: 'Consensus',
  check: 'Clone check',
  export: 'Export',
  rename: 'Rename',
  delete: 'Delete',
  restore: 'Restore',
} as const;

export type LogAction = keyof typeof LOG_ACTION_LABELS;

export const LOG_ACTIONS = Object.keys(LOG_ACTION_LABELS) as LogAction[];

export interface LogEvent {
  action: LogAction;
  /** The id of the record that the action concerns, or null when it concerns no single one. */
  targetId: string | null;
  /** Names the record, since the entry outlives it: "A_forward: base 100 changed from C to N". */
  detail: string;
}

export interface LogEntry extends LogEvent {
  id: number;
  /** Unix time in milliseconds. */
  at: number;
}
