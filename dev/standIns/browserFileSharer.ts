import type { FileSharer } from '@/lib/dependencies';

export interface BrowserFileSharer extends FileSharer {
  /** Makes that step reject, for previewing the error states. */
  failingStep: 'write' | 'share' | null;
}

/** Keeps files as object URLs, and downloads a file where a phone opens the share sheet. */
export function createBrowserFileSharer(): BrowserFileSharer {
  const fileNameByUri = new Map<string, string>();
  return {
    failingStep: null,

    async writeTemporaryFile(fileName, bytes) {
      if (this.failingStep === 'write') throw new Error('failingStep is "write"');
      const uri = URL.createObjectURL(new Blob([bytes]));
      fileNameByUri.set(uri, fileName);
      return uri;
    },

    async shareFile(uri) {
      if (this.failingStep === 'share') throw new Error('failingStep is "share"');
      const link = document.createElement('a');
      link.href = uri;
      link.download = fileNameByUri.get(uri) ?? '';
      link.click();
    },

    async deleteTemporaryFiles() {
      for (const uri of fileNameByUri.keys()) URL.revokeObjectURL(uri);
      fileNameByUri.clear();
    },
  };
}
