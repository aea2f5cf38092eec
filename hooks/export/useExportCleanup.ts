import { useEffect } from 'react';

import { useServices } from '@/hooks/data/useServices';
import { deleteExportFiles } from '@/lib/export/deleteExportFiles';

/** Deletes, at launch, any file that was left because the app was killed on the Export screen. */
export function useExportCleanup(): void {
  const { fileSharer } = useServices().dependencies;
  useEffect(() => void deleteExportFiles(fileSharer), [fileSharer]);
}
