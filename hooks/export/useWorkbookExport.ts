import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/hooks/data/useServices';
import type { FileType } from '@/lib/dependencies';
import { deleteExportFiles } from '@/lib/export/deleteExportFiles';
import type { Sheet } from '@/lib/export/xlsx/sheet';
import { writeWorkbook } from '@/lib/export/xlsx/writeWorkbook';

const XLSX_FILE_TYPE: FileType = {
  mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  uniformTypeIdentifier: 'org.openxmlformats.spreadsheetml.sheet',
};

export type ExportState =
  { status: 'idle' | 'sharing' | 'writeFailed' | 'shareFailed' } | { status: 'writing'; progress: number };

export interface WorkbookExport {
  state: ExportState;
  startExport(fileName: string, sheets: readonly Sheet[]): Promise<void>;
  cancelExport(): void;
}

/**
 * Writes a workbook and opens the share sheet. A shared file is deleted on unmount and not earlier:
 * on Android the receiving app may still be reading it after the share sheet has closed.
 */
export function useWorkbookExport(): WorkbookExport {
  const { fileSharer } = useServices().dependencies;
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const activeExport = useRef<AbortController | null>(null);

  useEffect(
    () => () => {
      activeExport.current?.abort();
      void deleteExportFiles(fileSharer);
    },
    [fileSharer],
  );

  async function startExport(fileName: string, sheets: readonly Sheet[]): Promise<void> {
    if (activeExport.current) return;
    activeExport.current = new AbortController();
    const { signal } = activeExport.current;
    let failureStatus: 'writeFailed' | 'shareFailed' = 'writeFailed';
    try {
      setState({ status: 'writing', progress: 0 });
      const bytes = await writeWorkbook(sheets, {
        signal,
        onProgress: (progress) => setState({ status: 'writing', progress }),
      });
      const uri = await fileSharer.writeTemporaryFile(fileName, bytes);
      if (signal.aborted) throw new Error(`The export of ${fileName} was cancelled`);
      failureStatus = 'shareFailed';
      setState({ status: 'sharing' });
      await fileSharer.shareFile(uri, XLSX_FILE_TYPE);
      setState({ status: 'idle' });
    } catch {
      await deleteExportFiles(fileSharer);
      setState({ status: signal.aborted ? 'idle' : failureStatus });
    } finally {
      activeExport.current = null;
    }
  }

  return { state, startExport, cancelExport: () => activeExport.current?.abort() };
}
