import type { DateString } from '@/lib/domain/dates';
import type { RecordSet } from '@/lib/domain/records';
import type { Translate } from '@/lib/i18n/translator';

import type { CellValue, Sheet, SheetColumn } from '../xlsx/sheet';

export interface SheetContext {
  records: RecordSet;
  today: DateString;
  t: Translate;
}

export interface Column<Row> extends SheetColumn {
  getValue(row: Row): CellValue;
}

const DATE_COLUMN_WIDTH = 13;
const NUMBER_COLUMN_WIDTH = 16;

export function defineTextColumn<Row>(
  header: string,
  width: number,
  getValue: (row: Row) => string | null,
): Column<Row> {
  return { header, format: 'text', width, getValue };
}

export function defineNumberColumn<Row>(header: string, getValue: (row: Row) => number | null): Column<Row> {
  return { header, format: 'number', width: NUMBER_COLUMN_WIDTH, getValue };
}

export function defineDateColumn<Row>(
  header: string,
  getValue: (row: Row) => DateString | null,
): Column<Row> {
  return { header, format: 'date', width: DATE_COLUMN_WIDTH, getValue };
}

export function defineSheet<Row>(name: string, rows: readonly Row[], columns: Column<Row>[]): Sheet {
  return {
    name,
    columns,
    rowCount: rows.length,
    getRowValues: (rowIndex) => columns.map((column) => column.getValue(rows[rowIndex] as Row)),
  };
}
