import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';
import { parseISO } from 'date-fns/parseISO';

import { countDaysBetween, type DateString, type MonthString, type TimeString } from '@/lib/domain/dates';
import type { Language } from '@/lib/domain/records';

const DATE_PATTERNS = {
  ko: {
    short: 'M월 d일',
    medium: 'M월 d일 (EEE)',
    long: 'M월 d일 EEEE',
    full: 'yyyy년 M월 d일 (EEE)',
    weekday: 'EEE',
    month: 'M월',
    yearMonth: 'yyyy년 M월',
    time: 'a h:mm',
  },
  en: {
    short: 'MMM d',
    medium: 'EEE, MMM d',
    long: 'EEEE, MMMM d',
    full: 'EEE, MMM d, yyyy',
    weekday: 'EEE',
    month: 'MMM',
    yearMonth: 'MMM yyyy',
    time: 'h:mm a',
  },
} as const;

const LOCALES = { ko, en: enUS };

export interface Formatters {
  /** short: 6월 15일; medium (default): 6월 15일 (화); long: 6월 15일 화요일; full: with the year; weekday: 화. */
  formatDate(date: DateString, style?: 'short' | 'medium' | 'long' | 'full' | 'weekday'): string;
  /** month: 6월; yearMonth (default): 2027년 6월. */
  formatMonth(month: MonthString, style?: 'month' | 'yearMonth'): string;
  /** 오후 2:00 */
  formatTime(time: TimeString): string;
  /** 150,000원 or ₩150,000 */
  formatAmount(amount: number): string;
  /** 15만원 where that is exact; otherwise the same as `formatAmount`. */
  formatShortAmount(amount: number): string;
}

export function formatNumber(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Returns D-3, D-day or D+1. */
export function formatDDay(date: DateString, today: DateString): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return 'D-day';
  return dayCount > 0 ? `D-${dayCount}` : `D+${-dayCount}`;
}

export function createFormatters(language: Language): Formatters {
  const patterns = DATE_PATTERNS[language];
  const cache = new Map<string, string>();

  /** `localDateTime` has no offset, so parsing and formatting use the same zone and cancel out. */
  function formatPattern(localDateTime: string, pattern: string): string {
    const cacheKey = localDateTime + pattern;
    const text =
      cache.get(cacheKey) ?? format(parseISO(localDateTime), pattern, { locale: LOCALES[language] });
    cache.set(cacheKey, text);
    return text;
  }

  function formatAmount(amount: number): string {
    return language === 'ko' ? `${formatNumber(amount)}원` : `₩${formatNumber(amount)}`;
  }

  return {
    formatDate: (date, style = 'medium') => formatPattern(`${date}T12:00`, patterns[style]),
    formatMonth: (month, style = 'yearMonth') => formatPattern(`${month}-01T12:00`, patterns[style]),
    formatTime: (time) => formatPattern(`2000-01-01T${time}`, patterns.time),
    formatAmount,
    formatShortAmount: (amount) =>
      language === 'ko' && amount > 0 && amount % 10_000 === 0
        ? `${formatNumber(amount / 10_000)}만원`
        : formatAmount(amount),
  };
}
