import type { Workbook } from 'exceljs';

import { listRowObjects, readWorkbook } from '@/dev/testing/readWorkbook';
import {
  buildCampaign,
  buildPlatformPost,
  buildRecordSet,
  buildSettlement,
} from '@/dev/testing/recordBuilders';
import { toInstant } from '@/lib/domain/dates';
import type { Campaign, Language, RecordSet, Settlement } from '@/lib/domain/records';
import { getTranslator } from '@/lib/i18n/translator';

import { buildSheets } from './buildSheets';
import { getYearRange } from './exportRange';
import { selectExportRows, SHEET_KEYS, type SheetKey } from './selectRows';
import { writeWorkbook } from './xlsx/writeWorkbook';

const TODAY = '2027-06-15';
const CAMPAIGN_ID = 'campaign';

async function exportWorkbook(
  records: RecordSet,
  sheetKeys: readonly SheetKey[],
  language: Language = 'en',
): Promise<Workbook> {
  const rows = selectExportRows(records, getYearRange(2027));
  const context = { records, today: TODAY, t: getTranslator(language).t };
  return readWorkbook(await writeWorkbook(buildSheets(rows, sheetKeys, context)));
}

async function exportRows(records: RecordSet, sheetKey: SheetKey): Promise<Record<string, unknown>[]> {
  return listRowObjects((await exportWorkbook(records, [sheetKey])).worksheets[0]);
}

function buildRecords(campaign: Partial<Campaign>, ...settlements: Partial<Settlement>[]): RecordSet {
  return buildRecordSet({
    campaign: [buildCampaign({ id: CAMPAIGN_ID, title: 'Café', ...campaign })],
    settlement: settlements.map((fields) =>
      buildSettlement({ campaignId: CAMPAIGN_ID, amount: 50_000, ...fields }),
    ),
  });
}

test.each([
  ['en', ['Campaigns', 'Sponsorship progress', 'Settlements']],
  ['ko', ['캠페인', '협찬 진행 현황', '정산']],
] as const)('the sheet names in %s', async (language, expectedNames) => {
  const workbook = await exportWorkbook(buildRecordSet(), SHEET_KEYS, language);
  expect(workbook.worksheets.map((sheet) => sheet.name)).toEqual(expectedNames);
});

test('only the chosen sheets are written, in the fixed order', async () => {
  const workbook = await exportWorkbook(buildRecordSet(), ['settlements', 'campaigns']);
  expect(workbook.worksheets.map((sheet) => sheet.name)).toEqual(['Campaigns', 'Settlements']);
});

describe('Campaigns', () => {
  test('a row has the fields as typed cells, with the visit in Seoul time', async () => {
    const records = buildRecords({
      brand: '온도',
      kind: 'visit',
      status: 'visited',
      platforms: ['blog', 'other'],
      otherPlatformName: 'Threads',
      visitAt: toInstant('2027-05-01', '08:30'),
      deadline: '2027-05-08',
      fee: 30_000,
      goodsValue: 70_000,
      contactPhone: '02-123-4567',
      keywords: ['연남', '브런치'],
    });
    expect(await exportRows(records, 'campaigns')).toEqual([
      {
        Title: 'Café',
        'Activity date': new Date('2027-05-08'),
        Brand: '온도',
        Kind: 'Visit',
        Platform: 'Blog, Threads',
        Status: 'Visited',
        Fee: 30_000,
        'Manuscript fee': 0,
        'Goods value': 70_000,
        'Own cost': 0,
        'Visit date': new Date('2027-05-01'),
        'Visit time': '08:30',
        Deadline: new Date('2027-05-08'),
        Phone: '02-123-4567',
        Keywords: '연남, 브런치',
      },
    ]);
  });

  test('an all-day visit has no time', async () => {
    const [row] = await exportRows(
      buildRecords({ visitAt: toInstant(TODAY), visitAllDay: true }),
      'campaigns',
    );
    expect(row).not.toHaveProperty('Visit time');
  });
});

describe('Sponsorship progress', () => {
  test('each platform has its own deadline, completion date and days late', async () => {
    const post = buildPlatformPost({
      campaignId: CAMPAIGN_ID,
      platform: 'instagram',
      deadline: '2027-06-01',
      completedDate: '2027-06-03',
    });
    const records = {
      ...buildRecords({ status: 'written', platforms: ['blog', 'instagram'], deadline: '2027-06-10' }),
      platformPost: new Map([[post.id, post]]),
    };
    expect(await exportRows(records, 'progress')).toMatchObject([
      { Platform: 'Blog', Deadline: new Date('2027-06-10'), 'Days late': 5 },
      { Platform: 'Instagram', 'Completion date': new Date('2027-06-03'), 'Days late': 2 },
    ]);
  });

  test.each<[Partial<Campaign>, number | undefined]>([
    [{ status: 'selected', deadline: '2027-06-20' }, 0],
    [{ status: 'selected', deadline: null }, undefined],
    [{ status: 'published', deadline: '2027-06-01', publishDate: '2027-05-30' }, 0],
    [{ status: 'published', deadline: '2027-06-01', publishDate: '2027-06-05' }, undefined],
    [{ status: 'settled', deadline: '2027-06-01' }, undefined],
  ])('the days late of the unticked campaign %j are %s', async (fields, expectedDayCount) => {
    const [row] = await exportRows(buildRecords(fields), 'progress');
    expect(row?.['Days late']).toBe(expectedDayCount);
  });

  test.each<[string, Partial<Campaign>, Partial<Settlement>[]]>([
    ['Not yet published', { status: 'written', fee: 50_000 }, []],
    ['Nothing to collect', { status: 'published' }, [{ amount: 0 }]],
    ['Pending', { status: 'published' }, [{ paidDate: TODAY }, {}]],
    ['Overdue', { status: 'published' }, [{}, { expectedDate: '2027-06-14' }]],
    ['Not yet published', { status: 'written', fee: 50_000 }, [{ type: 'reimbursement', paidDate: TODAY }]],
    ['Not yet published', { status: 'written' }, [{ isAutomatic: true }]],
    ['Nothing to collect', { status: 'written', fee: 50_000 }, [{ isAutomatic: true, amount: 0 }]],
    ['Paid', { status: 'written', fee: 50_000 }, [{ paidDate: TODAY }]],
    ['Paid', { status: 'settled' }, [{ paidDate: TODAY }]],
  ])('the payment state is "%s"', async (expectedState, campaign, settlements) => {
    const [row] = await exportRows(buildRecords(campaign, ...settlements), 'progress');
    expect(row?.['Payment state']).toBe(expectedState);
  });
});

describe('Settlements', () => {
  test('a fee has its gross, tax withheld and net amounts', async () => {
    const records = buildRecords(
      { agency: '리뷰랩' },
      { paidDate: TODAY, withholdingType: 'business2Percent' },
    );
    expect(await exportRows(records, 'settlements')).toEqual([
      {
        Campaign: 'Café',
        Agency: '리뷰랩',
        Type: 'Fee',
        'Paid date': new Date(TODAY),
        Status: 'Paid',
        'Gross income': 50_000,
        'Tax withheld': 1_100,
        'Net amount': 48_900,
        Withholding: 'Business 2.2%',
        'Tax basis': 'Estimate',
      },
    ]);
  });

  test('an entered net amount makes the tax actual', async () => {
    const records = buildRecords(
      {},
      { paidDate: TODAY, withholdingType: 'business2Percent', netAmount: 48_350 },
    );
    expect(await exportRows(records, 'settlements')).toMatchObject([
      { 'Tax withheld': 1_650, 'Tax basis': 'Actual' },
    ]);
  });

  test('a reimbursement stays out of the income column', async () => {
    const [row] = await exportRows(buildRecords({}, { type: 'reimbursement' }), 'settlements');
    expect([row?.['Gross income'], row?.Reimbursement]).toEqual([undefined, 50_000]);
  });
});
