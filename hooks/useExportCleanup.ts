import { useEffect } from 'react';

import { deleteExportFiles } from '@/lib/export/deleteExportFiles';

import { useServices } from './useServices';

/** Deletes, at launch, any file that was left because the app was killed on the Export screen. */
export function useExportCleanup(): void {
  const { fileSharer } = useServices().dependencies;
  useEffect(() => void deleteExportFiles(fileSharer), [fileSharer]);
}
