import { ValueType, type Cell, type Worksheet } from 'exceljs';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { read } from 'xlsx';

import { listRowObjects, readWorkbook } from '@/dev/testing/readWorkbook';

import { getColumnName, type CellFormat, type CellValue, type Sheet } from './sheet';
import { MAX_COMPRESSED_ROW_COUNT, writeWorkbook } from './writeWorkbook';

function buildSheet(format: CellFormat, values: CellValue[], name = 'Sheet'): Sheet {
  return {
    name,
    columns: [{ header: 'Value', format, width: 20 }],
    rowCount: values.length,
    getRowValues: (rowIndex) => [values[rowIndex] ?? null],
  };
}

function buildLongSheet(): Sheet {
  return buildSheet(
    'text',
    Array.from({ length: MAX_COMPRESSED_ROW_COUNT }, (_, index) => `연남 브런치 카페 ${index}`),
  );
}

async function roundTripSheet(sheet: Sheet): Promise<Worksheet> {
  return (await readWorkbook(await writeWorkbook([sheet]))).worksheets[0]!;
}

async function roundTripCell(format: CellFormat, value: CellValue): Promise<Cell> {
  return (await roundTripSheet(buildSheet(format, [value]))).getCell('A2');
}

describe('text cells', () => {
  test.each([
    '=HYPERLINK("https://example.com","x")',
    '+82 10 1234 5678',
    '-50% 할인',
    '@instagram',
    '00123',
    '2027-05-01',
    '웨딩 👰🏻‍♀️💍',
    '첫 줄\n둘째 줄\r\n셋째\t줄',
    '  앞뒤 공백  ',
    '<b>R&D</b> "quoted" &amp; ]]>',
    '_x0041_',
    '_x0041_x0042_',
    '_x005F_',
    '_x0041\u0001',
    'a\u0000b\u0008c\u000bd\u001fe\ufffef\uffff',
  ])('%j stays the same text', async (text) => {
    const cell = await roundTripCell('text', text);
    expect({ type: cell.type, value: cell.value }).toEqual({ type: ValueType.String, value: text });
  });

  test('any texts are read back unchanged', async () => {
    const unit = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 1 }),
      fc.constantFrom('_', '_x', '_x00', '0', '41', 'D_', '\r', '\n', '\u0001', ' ', '&', '<'),
    );
    const texts = fc.sample(fc.string({ unit, minLength: 1 }).filter(Boolean), { seed: 1, numRuns: 3000 });
    const worksheet = await roundTripSheet(buildSheet('text', texts));
    expect(listRowObjects(worksheet).map((row) => row.Value)).toEqual(texts);
  });

  test('an unpaired surrogate becomes the replacement character', async () => {
    expect((await roundTripCell('text', 'a\ud83d')).value).toBe('a\ufffd');
  });

  test('the text format keeps an edited cell from becoming a formula', async () => {
    expect((await roundTripCell('text', '=1+1')).numFmt).toBe('@');
  });

  test.each([
    ['1\n2', 36],
    ['1\n2\n3\n4\n5', 54],
  ])('the row of %j wraps and is %d points high', async (text, height) => {
    const worksheet = await roundTripSheet(buildSheet('text', [text]));
    expect([worksheet.getCell('A2').alignment.wrapText, worksheet.getRow(2).height]).toEqual([true, height]);
  });

  test('a repeated text is stored once', async () => {
    const parts = unzipSync(await writeWorkbook([buildSheet('text', ['블로그', '블로그'])]));
    expect(strFromU8(parts['xl/sharedStrings.xml']!).match(/블로그/g)).toHaveLength(1);
  });
});

test.each([0, 50_000, 10_000_000_000])('%d is a number with thousands separators', async (amount) => {
  const { value, numFmt } = await roundTripCell('number', amount);
  expect({ value, numFmt }).toEqual({ value: amount, numFmt: '#,##0' });
});

test.each(['1900-01-01', '1900-02-28', '1900-03-01', '2028-02-29', '2999-12-31'])(
  '%s is a date serial that displays as yyyy-mm-dd',
  async (date) => {
    const workbook = read(await writeWorkbook([buildSheet('date', [date])]));
    expect(workbook.Sheets.Sheet?.A2).toMatchObject({ t: 'n', w: date });
  },
);

test('null leaves the cell empty', async () => {
  expect((await roundTripCell('date', null)).value).toBeNull();
});

test('the header row is frozen', async () => {
  expect((await roundTripSheet(buildSheet('number', [1]))).views).toMatchObject([
    { state: 'frozen', ySplit: 1 },
  ]);
});

test('the filter covers the header and every data row', async () => {
  expect((await roundTripSheet(buildSheet('number', [1, 2]))).autoFilter).toBe('A1:A3');
});

test('a column grows to fit a Hangul header', async () => {
  const sheet: Sheet = {
    ...buildSheet('text', []),
    columns: [{ header: '원천징수세액', format: 'text', width: 5 }],
  };
  expect((await roundTripSheet(sheet)).getColumn(1).width).toBe(18);
});

test('sheets keep their names and order', async () => {
  const bytes = await writeWorkbook([buildSheet('text', [], '캠페인'), buildSheet('text', [], 'R&D')]);
  expect((await readWorkbook(bytes)).worksheets.map((sheet) => sheet.name)).toEqual(['캠페인', 'R&D']);
});

test('column names continue after Z', () => {
  expect([0, 25, 26, 701, 702].map(getColumnName)).toEqual(['A', 'Z', 'AA', 'ZZ', 'AAA']);
});

test('an ordinary export is compressed', async () => {
  const bytes = await writeWorkbook([buildSheet('number', Array(1000).fill(50_000))]);
  const worksheetXml = unzipSync(bytes)['xl/worksheets/sheet1.xml']!;
  expect(bytes.length).toBeLessThan(worksheetXml.length / 4);
});

describe('a long export', () => {
  test('is read back in full', async () => {
    const sheet = buildLongSheet();
    const expectedTexts = Array.from({ length: sheet.rowCount }, (_, index) => sheet.getRowValues(index)[0]);
    expect(listRowObjects(await roundTripSheet(sheet)).map((row) => row.Value)).toEqual(expectedTexts);
  });

  test('reports increasing progress that ends at 1', async () => {
    const fractions: number[] = [];
    await writeWorkbook([buildLongSheet(), buildLongSheet()], {
      onProgress: (value) => fractions.push(value),
    });
    expect(fractions.length).toBeGreaterThan(5);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBe(1);
  });

  test('lets timers run before it finishes', async () => {
    const onTimer = jest.fn();
    setTimeout(onTimer, 0);
    await writeWorkbook([buildLongSheet()]);
    expect(onTimer).toHaveBeenCalled();
  });

  test('stops when its signal is aborted', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(writeWorkbook([buildLongSheet()], options)).rejects.toThrow('aborted');
  });
});
