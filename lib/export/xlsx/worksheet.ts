import { DAY_MS, type DateString } from '@/lib/domain/dates';

import type { SharedStrings } from './sharedStrings';
import { getColumnName, type CellFormat, type CellValue, type Sheet, type SheetColumn } from './sheet';
import { STYLE_INDEX } from './styles';
import { SPREADSHEET_NAMESPACE, XML_DECLARATION } from './xml';

/** Leaves room for the filter button beside a centred header. */
const HEADER_PADDING_WIDTH = 6;
/** In points. */
const LINE_HEIGHT = 18;
const MAX_VISIBLE_LINE_COUNT = 3;
const UNIX_EPOCH_SERIAL = 25_569;
/** Excel counts a 29 February 1900 that did not exist, so its serials before this date are one lower. */
const FIRST_DATE_AFTER_FALSE_LEAP_DAY = '1900-03-01';

function toDateSerial(date: DateString): number {
  const serial = Date.parse(date) / DAY_MS + UNIX_EPOCH_SERIAL;
  return date < FIRST_DATE_AFTER_FALSE_LEAP_DAY ? serial - 1 : serial;
}

function getColumnWidth({ header, width }: SheetColumn): number {
  const hangulCount = header.match(/[가-힣]/g)?.length ?? 0;
  return Math.max(width, header.length + hangulCount + HEADER_PADDING_WIDTH);
}

function isMultilineText(value: CellValue): value is string {
  return typeof value === 'string' && value.includes('\n');
}

/** A row with line breaks gets a fixed height: otherwise Excel grows it without limit and LibreOffice overprints the next. */
function buildHeightAttributes(values: readonly CellValue[]): string {
  const lineCounts = values
    .filter(isMultilineText)
    .map((text) => text.split('\n', MAX_VISIBLE_LINE_COUNT).length);
  return lineCounts.length === 0 ? '' : ` ht="${LINE_HEIGHT * Math.max(...lineCounts)}" customHeight="1"`;
}

function buildWorksheetStart(sheet: Sheet, range: string): string {
  const columns = sheet.columns.map(
    (column, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${getColumnWidth(column)}" customWidth="1"/>`,
  );
  return [
    `${XML_DECLARATION}<worksheet xmlns="${SPREADSHEET_NAMESPACE}"><dimension ref="${range}"/>`,
    '<sheetViews><sheetView workbookViewId="0">',
    '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>',
    '<selection pane="bottomLeft" activeCell="A2" sqref="A2"/>',
    '</sheetView></sheetViews>',
    `<sheetFormatPr defaultRowHeight="${LINE_HEIGHT}"/>`,
    `<cols>${columns.join('')}</cols><sheetData>`,
  ].join('');
}

/** Yields the start of the part with the header row, one fragment per data row, and the end. */
export function* generateWorksheetXml(sheet: Sheet, sharedStrings: SharedStrings): Generator<string> {
  const columns = sheet.columns.map((column, index) => ({ ...column, name: getColumnName(index) }));
  const range = `A1:${getColumnName(columns.length - 1)}${sheet.rowCount + 1}`;

  function buildTextCell(reference: string, styleIndex: number, text: string): string {
    return `<c r="${reference}" s="${styleIndex}" t="s"><v>${sharedStrings.addText(text)}</v></c>`;
  }

  function buildCell(reference: string, format: CellFormat, value: NonNullable<CellValue>): string {
    if (isMultilineText(value)) return buildTextCell(reference, STYLE_INDEX.multilineText, value);
    if (format === 'text') return buildTextCell(reference, STYLE_INDEX.text, String(value));
    const numericValue = format === 'date' ? toDateSerial(String(value)) : value;
    return `<c r="${reference}" s="${STYLE_INDEX[format]}"><v>${numericValue}</v></c>`;
  }

  const headerCells = columns.map(({ name, header }) =>
    buildTextCell(`${name}1`, STYLE_INDEX.header, header),
  );
  yield `${buildWorksheetStart(sheet, range)}<row r="1" ht="24" customHeight="1">${headerCells.join('')}</row>`;

  for (let rowIndex = 0; rowIndex < sheet.rowCount; rowIndex += 1) {
    const rowNumber = String(rowIndex + 2);
    const values = sheet.getRowValues(rowIndex);
    let cells = '';
    columns.forEach(({ name, format }, columnIndex) => {
      const value = values[columnIndex] ?? '';
      if (value !== '') cells += buildCell(name + rowNumber, format, value);
    });
    yield `<row r="${rowNumber}"${buildHeightAttributes(values)}>${cells}</row>`;
  }
  yield `</sheetData><autoFilter ref="${range}"/></worksheet>`;
}
