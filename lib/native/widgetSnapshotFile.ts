import { File, Paths } from 'expo-file-system';

import type { Language } from '@/lib/domain/records';
import { parseWidgetSnapshot, type WidgetSnapshot } from '@/lib/widget/snapshot';

const FILE_NAME = 'widget-snapshot.json';

/** Writes a temporary file and moves it into place, so that a reader never sees a partial snapshot. */
export function writeSnapshotFile(snapshot: WidgetSnapshot): void {
  const file = new File(Paths.document, FILE_NAME);
  // The previous user's events must go even if the write below fails.
  if (snapshot.status === 'signedOut' && file.exists) file.delete();

  const temporaryFile = new File(Paths.document, `${FILE_NAME}.tmp`);
  temporaryFile.create({ overwrite: true });
  temporaryFile.write(JSON.stringify(snapshot));
  temporaryFile.moveSync(file, { overwrite: true });
}

/** Returns an `unavailable` snapshot when the file is missing, unreadable or corrupt. */
export function readSnapshotFile(fallbackLanguage: Language): WidgetSnapshot {
  try {
    return parseWidgetSnapshot(new File(Paths.document, FILE_NAME).textSync(), fallbackLanguage);
  } catch {
    return { status: 'unavailable', language: fallbackLanguage };
  }
}
