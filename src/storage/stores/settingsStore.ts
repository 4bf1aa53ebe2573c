import type { Settings } from '../../domain/settings/settings';
import { selectFirstRow, upsertRow } from '../sql';
import type { SqlDriver } from '../sqlDriver';

/** Holds only the settings that the user has set. The others follow DEFAULT_SETTINGS. */
export interface SettingsStore {
  get(): Promise<Partial<Settings>>;
  put(settings: Partial<Settings>): Promise<void>;
}

export function createSettingsStore(driver: SqlDriver): SettingsStore {
  return {
    async get() {
      const sql = 'SELECT settings_json FROM settings';
      const row = await selectFirstRow<{ settings_json: string }>(driver, sql);
      return row ? JSON.parse(row.settings_json) : {};
    },

    put: settings =>
      upsertRow(driver, 'settings', { id: 1, settings_json: JSON.stringify(settings) }),
  };
}
