import { createContext, use } from 'react';

import { getTranslator, type Translator } from '@/lib/i18n/translator';

export const TranslatorContext = createContext<Translator>(getTranslator('ko'));

export function useTranslator(): Translator {
  return use(TranslatorContext);
}
