import { StorageFullError } from '../src/domain/userError';

/**
 * - 'fullDisk': every write from the chosen call on fails.
 * - 'ioError': only the chosen call fails.
 * - 'kill': the chosen call and all later ones fail, so no cleanup code has any effect.
 */
export const FAULT_KINDS = ['fullDisk', 'ioError', 'kill'] as const;

/** The index of the argument that names the written file. */
const DESTINATION_INDEX_BY_METHOD = { writeBytes: 0, appendBytes: 0, writeText: 0, copyFile: 1 };
const WRITE_STATEMENT_PATTERN = /^\s*(INSERT|UPDATE|DELETE|COMMIT)/;

/**
 * Makes the file or SQL call number `faultIndex` of `device` fail. Returns the function that
 * removes the fault and gives the number of calls made.
 */
export function injectFault(device, kind: (typeof FAULT_KINDS)[number], faultIndex: number) {
  const { driver, services } = device;
  const { execute } = driver;
  const originalFiles = { ...services.files };
  let callCount = 0;

  function getNextError(isWrite: boolean): Error | null {
    const callIndex = callCount++;
    if (callIndex < faultIndex) return null;
    if (kind === 'fullDisk') return isWrite ? new StorageFullError() : null;
    return kind === 'kill' || callIndex === faultIndex
      ? new Error(`Injected ${kind} at call ${callIndex}`)
      : null;
  }

  driver.execute = async (sql, parameters) => {
    const error = getNextError(WRITE_STATEMENT_PATTERN.test(sql));
    if (error) throw error;
    return execute(sql, parameters);
  };

  for (const [method, callOriginal] of Object.entries(originalFiles)) {
    services.files[method] = async (...parameters) => {
      const destination = parameters[DESTINATION_INDEX_BY_METHOD[method]];
      const error = getNextError(destination !== undefined);
      if (!error) return callOriginal(...parameters);
      // An interrupted write leaves a partial file.
      if (destination) await originalFiles.appendBytes(destination, Uint8Array.of(0));
      throw error;
    };
  }

  return function removeFault(): number {
    driver.execute = execute;
    Object.assign(services.files, originalFiles);
    return callCount;
  };
}
