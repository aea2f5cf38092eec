import { DEFAULT_FIELDS } from './defaults';
import type { RecordSet, SettingsFields } from './records';

/** Returns the defaults until the user changes a setting. */
export function getSettings(records: RecordSet): SettingsFields {
  const [settings] = records.settings.values();
  return settings ?? DEFAULT_FIELDS.settings;
}
