import type { FileSharer } from '@/lib/dependencies';

/** A file's URI is its name. */
export class FakeFileSharer implements FileSharer {
  readonly temporaryFiles = new Map<string, Uint8Array>();
  readonly sharedFiles: { fileName: string; bytes: Uint8Array }[] = [];
  /** Makes that step reject. A failing write leaves a truncated file behind. */
  failingStep: 'write' | 'share' | null = null;

  async writeTemporaryFile(fileName: string, bytes: Uint8Array): Promise<string> {
    const isFailing = this.failingStep === 'write';
    this.temporaryFiles.set(fileName, isFailing ? bytes.slice(0, 1) : bytes);
    if (isFailing) throw new Error('failingStep is "write"');
    return fileName;
  }

  async shareFile(uri: string): Promise<void> {
    if (this.failingStep === 'share') throw new Error('failingStep is "share"');
    const bytes = this.temporaryFiles.get(uri);
    if (!bytes) throw new Error(`No temporary file has the uri ${uri}`);
    this.sharedFiles.push({ fileName: uri, bytes });
  }

  async deleteTemporaryFiles(): Promise<void> {
    this.temporaryFiles.clear();
  }
}
