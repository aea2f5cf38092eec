import { Workbook, type CellValue, type Worksheet } from 'exceljs';

/** Parses an .xlsx file with exceljs, which shares no code with the app's writer. */
export function readWorkbook(bytes: Uint8Array): Promise<Workbook> {
  return new Workbook().xlsx.load(Uint8Array.from(bytes).buffer);
}

/** Returns each data row's non-empty cells, keyed by the column's header. */
export function listRowObjects(worksheet: Worksheet | undefined): Record<string, CellValue>[] {
  if (!worksheet)
    throw new Error('worksheet is undefined: the workbook has no sheet with that name or index');
  const headerRow = worksheet.getRow(1);
  return (worksheet.getRows(2, worksheet.rowCount - 1) ?? []).map((row) => {
    const values: Record<string, CellValue> = {};
    row.eachCell((cell, columnNumber) => {
      values[headerRow.getCell(columnNumber).text] = cell.value;
    });
    return values;
  });
}
