export type CellFormat = 'text' | 'number' | 'date';

/** A number in a number column, a `yyyy-mm-dd` string in a date column. Null and '' leave the cell empty. */
export type CellValue = string | number | null;

export interface SheetColumn {
  header: string;
  format: CellFormat;
  /** In digit widths, of which a Hangul syllable takes two. It grows to fit the header. */
  width: number;
}

/** One header row and `rowCount` data rows. */
export interface Sheet {
  /** At most 31 characters, without any of `' : \ / ? * [ ]`. */
  name: string;
  columns: readonly SheetColumn[];
  rowCount: number;
  /** Returns one value per column. It is called once per row, while the workbook is written. */
  getRowValues(rowIndex: number): readonly CellValue[];
}

/** Returns A for 0, Z for 25 and AA for 26. */
export function getColumnName(columnIndex: number): string {
  const prefix = columnIndex < 26 ? '' : getColumnName(Math.floor(columnIndex / 26) - 1);
  return prefix + String.fromCharCode(65 + (columnIndex % 26));
}
