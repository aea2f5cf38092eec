import { act, fireEvent, screen } from '@testing-library/react-native';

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

/** Most actions write the draft to storage, so these helpers also wait for pending promises. */
export async function pressButton(name: string): Promise<void> {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

export async function typeText(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Opens AI import with `text` typed in. */
export async function renderWithText(text: string, options?: SignedInDeviceOptions): Promise<TestDevice> {
  const device = await renderApp('/import', options);
  await typeText('안내문', text);
  return device;
}

/** Opens AI import and analyses `ANNOUNCEMENT`, to which the server answers `analysis`. */
export async function renderDraft(
  analysis = buildAnalysis(),
  options?: SignedInDeviceOptions,
): Promise<TestDevice> {
  const device = await renderWithText(ANNOUNCEMENT, options);
  device.server.addRoute('POST /ai/analyse', () => ({ status: 200, body: analysis }));
  await pressButton('분석하기');
  await screen.findByText('이렇게 읽었어요');
  return device;
}
