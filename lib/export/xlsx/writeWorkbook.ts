import { strToU8, Zip, type ZipInputFile } from 'fflate';

import { updateCrc32 } from './crc32';
import { deflateChunk } from './deflateChunk';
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

/** The characters of XML that are compressed between two turns of the event loop. */
const CHUNK_LENGTH = 60_000;
const ZIP_METHOD_DEFLATE = 8;
/** The share of the progress that the worksheets take. The shared strings take the rest. */
const WORKSHEET_PROGRESS_SHARE = 0.85;

/** `Zip.add` has set `entry.ondata`, through which an entry hands over its compressed bytes. */
function appendXml(entry: ZipInputFile, xml: string, isFinal: boolean): void {
  const bytes = strToU8(xml);
  entry.size += bytes.length;
  entry.crc = updateCrc32(entry.crc, bytes);
  entry.ondata?.(null, deflateChunk(bytes, isFinal), isFinal);
}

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

/** Returns the bytes of an .xlsx file. The XML is compressed as it is generated and is never held whole. */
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
    fragments: Iterable<string>,
    getProgress: (fragmentIndex: number) => number,
  ): Promise<void> {
    const entry: ZipInputFile = { filename: path, compression: ZIP_METHOD_DEFLATE, size: 0, crc: 0 };
    zip.add(entry);
    let xml = '';
    let fragmentIndex = 0;
    for (const fragment of fragments) {
      xml += fragment;
      if (xml.length >= CHUNK_LENGTH) {
        appendXml(entry, xml, false);
        xml = '';
        onProgress?.(getProgress(fragmentIndex));
        await yieldToEventLoop();
        if (signal?.aborted) throw new Error(`writeWorkbook was aborted while writing ${path}`);
      }
      fragmentIndex += 1;
    }
    appendXml(entry, xml, true);
  }

  for (const [path, xml] of Object.entries(buildPackageParts(sheets))) {
    await writePart(path, [xml], () => 0);
  }

  const sharedStrings = new SharedStrings();
  const totalRowCount = sheets.reduce((count, sheet) => count + sheet.rowCount + 1, 0);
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
