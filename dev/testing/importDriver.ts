import { fireEvent, screen } from '@testing-library/react-native';

import { EMPTY_ANALYSIS, type Analysis, type ExtractedFields } from '@/lib/domain/aiImport/analysis';

import { renderApp } from './renderApp';
import type { SignedInDeviceOptions, TestDevice } from './testServices';

export const ANNOUNCEMENT = '카페온도 체험단 리뷰는 6/27까지 부탁드려요';

export function buildAnalysis(fields: Partial<ExtractedFields> = {}): Analysis {
  return {
    draft: { ...EMPTY_ANALYSIS.draft, brand: '카페온도', kind: 'trial', deadline: '2027-06-27', ...fields },
    sourceSpans: [{ field: 'deadline', start: 13, end: 19 }],
    extractorType: 'model',
  };
}

export function pressButton(name: string | RegExp): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

/** Opens AI import with `text` typed in. */
export async function renderWithText(text: string, options?: SignedInDeviceOptions): Promise<TestDevice> {
  const device = await renderApp('/import', options);
  fireEvent.changeText(await screen.findByLabelText('안내문'), text);
  return device;
}

/** Opens AI import and analyses `ANNOUNCEMENT`, to which the server answers `analysis`. */
export async function renderDraft(
  analysis = buildAnalysis(),
  options?: SignedInDeviceOptions,
): Promise<TestDevice> {
  const device = await renderWithText(ANNOUNCEMENT, options);
  device.server.addRoute('POST /ai/analyse', () => ({ status: 200, body: analysis }));
  pressButton('분석하기');
  await screen.findByText('이렇게 읽었어요');
  return device;
}
