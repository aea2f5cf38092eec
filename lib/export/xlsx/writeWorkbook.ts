import { strToU8, Zip, ZipDeflate, type DeflateOptions } from 'fflate';

import { buildPackageParts, getWorksheetPath, SHARED_STRINGS_PATH } from './packageParts';
import { SharedStrings } from './sharedStrings';
import type { Sheet } from './sheet';
import { generateWorksheetXml } from './worksheet';

export interface WriteWorkbookOptions {
  /** Receives a non-decreasing fraction that ends at 1. */
  onProgress?(fraction: number): void;
  /** Once it is aborted, the promise rejects after the current chunk. */
  signal?: AbortSignal;
}

/** The characters of XML that are written between two turns of the event loop. */
const CHUNK_LENGTH = 60_000;
/**
 * Without a JIT, compressing the worksheets would take most of the export's time, so only the texts are
 * compressed. Level 0 is still DEFLATE: streaming readers refuse a stored entry whose size follows its data.
 */
const WORKSHEET_COMPRESSION_LEVEL = 0;
const TEXT_COMPRESSION_LEVEL = 1;
/** The share of the progress that the worksheets take. The shared strings take the rest. */
const WORKSHEET_PROGRESS_SHARE = 0.85;

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

function concatenateBytes(chunks: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Returns the bytes of an .xlsx file. It yields to the event loop after each chunk of XML. */
export async function writeWorkbook(
  sheets: readonly Sheet[],
  { onProgress, signal }: WriteWorkbookOptions = {},
): Promise<Uint8Array<ArrayBuffer>> {
  const outputChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    outputChunks.push(chunk);
  });

  async function writePart(
    path: string,
    level: DeflateOptions['level'],
    fragments: Iterable<string>,
    getProgress: (fragmentIndex: number) => number,
  ): Promise<void> {
    const entry = new ZipDeflate(path, { level });
    zip.add(entry);
    let xml = '';
    let fragmentIndex = 0;
    for (const fragment of fragments) {
      xml += fragment;
      if (xml.length >= CHUNK_LENGTH) {
        entry.push(strToU8(xml));
        xml = '';
        onProgress?.(getProgress(fragmentIndex));
        await yieldToEventLoop();
        if (signal?.aborted) throw new Error(`writeWorkbook was aborted while writing ${path}`);
      }
      fragmentIndex += 1;
    }
    entry.push(strToU8(xml), true);
  }

  for (const [path, xml] of Object.entries(buildPackageParts(sheets))) {
    await writePart(path, TEXT_COMPRESSION_LEVEL, [xml], () => 0);
  }

  const sharedStrings = new SharedStrings();
  const totalRowCount = sheets.reduce((count, sheet) => count + sheet.rowCount + 1, 0);
  let writtenRowCount = 0;
  for (const [sheetIndex, sheet] of sheets.entries()) {
    await writePart(
      getWorksheetPath(sheetIndex),
      WORKSHEET_COMPRESSION_LEVEL,
      generateWorksheetXml(sheet, sharedStrings),
      (rowIndex) => WORKSHEET_PROGRESS_SHARE * ((writtenRowCount + rowIndex) / totalRowCount),
    );
    writtenRowCount += sheet.rowCount + 1;
  }

  await writePart(
    SHARED_STRINGS_PATH,
    TEXT_COMPRESSION_LEVEL,
    sharedStrings.generateXml(),
    (textIndex) =>
      WORKSHEET_PROGRESS_SHARE +
      (1 - WORKSHEET_PROGRESS_SHARE) * (textIndex / (sharedStrings.uniqueCount + 1)),
  );
  zip.end();
  onProgress?.(1);
  return concatenateBytes(outputChunks);
}
