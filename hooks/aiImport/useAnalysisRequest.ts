import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/hooks/data/useServices';
import { analyseText } from '@/lib/api/analysis';
import { ApiError } from '@/lib/api/apiError';
import type { Analysis } from '@/lib/domain/aiImport/analysis';

export type AnalysisFailure = 'timeout' | 'dailyLimit' | 'failed';

export interface AnalysisRequest {
  isPending: boolean;
  failure: AnalysisFailure | null;
  /** Resolves to null when the request fails or is cancelled. */
  requestAnalysis(text: string): Promise<Analysis | null>;
  cancelAnalysis(): void;
}

function getFailure(error: unknown): AnalysisFailure {
  if (!(error instanceof ApiError)) return 'failed';
  if (error.kind === 'timeout' || error.code === 'model_timeout') return 'timeout';
  return error.code === 'daily_limit' ? 'dailyLimit' : 'failed';
}

/** Leaving the screen cancels the request, so the server does not count an analysis that nobody sees. */
export function useAnalysisRequest(): AnalysisRequest {
  const { api } = useServices();
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<AnalysisFailure | null>(null);
  const pendingController = useRef<AbortController | null>(null);

  useEffect(() => () => pendingController.current?.abort(), []);

  async function requestAnalysis(text: string): Promise<Analysis | null> {
    if (pendingController.current !== null) return null;
    const controller = new AbortController();
    pendingController.current = controller;
    setIsPending(true);
    setFailure(null);
    try {
      return await analyseText(api, text, controller.signal);
    } catch (error) {
      if (!controller.signal.aborted) setFailure(getFailure(error));
      return null;
    } finally {
      pendingController.current = null;
      setIsPending(false);
    }
  }

  return { isPending, failure, requestAnalysis, cancelAnalysis: () => pendingController.current?.abort() };
}
