/** An expected failure. `message` and `detail` are shown to the user as they are. */
export class UserError extends Error {
  /** The cause, or what to do next. */
  readonly detail: string | undefined;

  constructor(message: string, detail?: string) {
    super(message);
    this.name = 'UserError';
    this.detail = detail;
  }
}

/** Thrown by the file system and the SQL driver when a write fails for lack of space. */
export class StorageFullError extends UserError {
  constructor() {
    super('Not enough storage space', 'Free some space on this device, then try again.');
    this.name = 'StorageFullError';
  }
}

export interface ErrorDescription {
  message: string;
  detail: string | undefined;
}

/** Returns the text to show for any thrown value. */
export function describeError(error: unknown): ErrorDescription {
  if (error instanceof UserError) return { message: error.message, detail: error.detail };
  return {
    message: 'That did not work. Try again.',
    detail: error instanceof Error ? error.message : String(error),
  };
}

/** Returns an error's message and cause as running text. */
export function formatFailure({ message, detail }: ErrorDescription): string {
  return detail === undefined ? message : `${message.replace(/\.$/, '')}. ${detail}`;
}
