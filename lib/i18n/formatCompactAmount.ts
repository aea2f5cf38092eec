import type { Language } from '@/lib/domain/records';

/** Largest first. */
const UNITS: Record<Language, [size: number, suffix: string][]> = {
  ko: [
    [100_000_000, '억'],
    [10_000, '만'],
    [1000, '천'],
  ],
  en: [
    [1_000_000_000, 'B'],
    [1_000_000, 'M'],
    [1000, 'K'],
  ],
};

/** Returns a chart label such as 42.5만 or 425K. It rounds down, so it never overstates `amount`. */
export function formatCompactAmount(amount: number, language: Language): string {
  const [size, suffix] = UNITS[language].find(([unitSize]) => amount >= unitSize) ?? [1, ''];
  const value = amount >= 100 * size ? Math.floor(amount / size) : Math.floor((amount * 10) / size) / 10;
  return `${value}${suffix}`;
}
