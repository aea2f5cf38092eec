import { DAY_MS, type DateString } from '@/lib/domain/dates';

import type { SharedStrings } from './sharedStrings';
import { getColumnName, type Sheet, type SheetColumn } from './sheet';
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

/** A row with line breaks gets a fixed height: otherwise Excel grows it without limit and LibreOffice overprints the next. */
function buildHeightAttributes(lineCount: number): string {
  return lineCount === 1 ? '' : ` ht="${LINE_HEIGHT * lineCount}" customHeight="1"`;
}

/** A cell's XML between its reference and its value. It is built once rather than for every cell. */
const CELL_INFIXES = {
  header: `" s="${STYLE_INDEX.header}" t="s"><v>`,
  text: `" s="${STYLE_INDEX.text}" t="s"><v>`,
  multilineText: `" s="${STYLE_INDEX.multilineText}" t="s"><v>`,
  number: `" s="${STYLE_INDEX.number}"><v>`,
  date: `" s="${STYLE_INDEX.date}"><v>`,
};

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
  const { columns, rowCount } = sheet;
  const cellPrefixes = columns.map((_, index) => `<c r="${getColumnName(index)}`);
  const range = `A1:${getColumnName(columns.length - 1)}${rowCount + 1}`;

  function buildRow(rowIndex: number): string {
    const rowNumber = String(rowIndex + 2);
    let cells = '';
    let lineCount = 1;
    sheet.getRowValues(rowIndex).forEach((value, columnIndex) => {
      if (value === null || value === '') return;
      let content: string;
      if (typeof value === 'number') {
        content = CELL_INFIXES.number + value;
      } else if (columns[columnIndex]?.format === 'date') {
        content = CELL_INFIXES.date + toDateSerial(value);
      } else if (value.includes('\n')) {
        content = CELL_INFIXES.multilineText + sharedStrings.addText(value);
        lineCount = Math.max(lineCount, value.split('\n', MAX_VISIBLE_LINE_COUNT).length);
      } else {
        content = CELL_INFIXES.text + sharedStrings.addText(value);
      }
      cells += `${cellPrefixes[columnIndex]}${rowNumber}${content}</v></c>`;
    });
    return `<row r="${rowNumber}"${buildHeightAttributes(lineCount)}>${cells}</row>`;
  }

  const headerCells = columns.map(
    ({ header }, index) =>
      `${cellPrefixes[index]}1${CELL_INFIXES.header}${sharedStrings.addText(header)}</v></c>`,
  );
  yield `${buildWorksheetStart(sheet, range)}<row r="1" ht="24" customHeight="1">${headerCells.join('')}</row>`;
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex += 1) yield buildRow(rowIndex);
  yield `</sheetData><autoFilter ref="${range}"/></worksheet>`;
}
