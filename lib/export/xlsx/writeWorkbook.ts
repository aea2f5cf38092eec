import { strToU8, Zip, ZipDeflate } from 'fflate';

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
 * Without a JIT, compression takes most of an export's time, about a second for this many rows in all.
 * A larger workbook is written at level 0, which is still DEFLATE: streaming readers refuse a stored entry
 * whose size follows its data.
 */
export const MAX_COMPRESSED_ROW_COUNT = 5000;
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
  const totalRowCount = sheets.reduce((count, sheet) => count + sheet.rowCount + 1, 0);
  const level = totalRowCount <= MAX_COMPRESSED_ROW_COUNT ? 1 : 0;
  const outputChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    outputChunks.push(chunk);
  });

  async function writePart(
    path: string,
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
    await writePart(path, [xml], () => 0);
  }

  const sharedStrings = new SharedStrings();
  let writtenRowCount = 0;
  for (const [sheetIndex, sheet] of sheets.entries()) {
    await writePart(
      getWorksheetPath(sheetIndex),
      generateWorksheetXml(sheet, sharedStrings),
      (rowIndex) => WORKSHEET_PROGRESS_SHARE * ((writtenRowCount + rowIndex) / totalRowCount),
    );
    writtenRowCount += sheet.rowCount + 1;
  }

  await writePart(
    SHARED_STRINGS_PATH,
    sharedStrings.generateXml(),
    (textIndex) =>
      WORKSHEET_PROGRESS_SHARE +
      (1 - WORKSHEET_PROGRESS_SHARE) * (textIndex / (sharedStrings.uniqueCount + 1)),
  );
  zip.end();
  onProgress?.(1);
  return concatenateBytes(outputChunks);
}
