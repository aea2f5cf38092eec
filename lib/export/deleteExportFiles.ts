import type { FileSharer } from '@/lib/dependencies';

/** Never rejects: a file that cannot be deleted now is deleted at the next launch. */
export function deleteExportFiles(fileSharer: FileSharer): Promise<void> {
  return fileSharer.deleteTemporaryFiles().catch(() => undefined);
}
