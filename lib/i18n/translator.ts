import { I18n } from 'i18n-js';

import { LANGUAGES, type Language } from '@/lib/domain/records';

import { createFormatters, type Formatters } from './formatters';
import * as messages from './messages';

type Messages = typeof messages;

export type MessageKey = {
  [Scope in keyof Messages]: `${Scope}.${keyof Messages[Scope]['ko'] & string}`;
}[keyof Messages];

export type Translate = (key: MessageKey, parameters?: Record<string, string | number>) => string;

export interface Translator extends Formatters {
  language: Language;
  t: Translate;
}

/** The default replaces placeholders in turn, and so also a `%{name}` inside the user's own text. */
const interpolateOnce: I18n['interpolate'] = (i18n, message, parameters) =>
  message.replace(i18n.placeholder, (placeholder, name: string) =>
    String(parameters[name] ?? i18n.missingPlaceholder(i18n, placeholder, message, parameters)),
  );

function createTranslator(language: Language): Translator {
  const scopes = Object.entries(messages).map(([scope, scopeMessages]) => [scope, scopeMessages[language]]);
  const i18n = new I18n({ [language]: Object.fromEntries(scopes) }, { locale: language });
  i18n.interpolate = interpolateOnce;
  return { language, t: (key, parameters) => i18n.t(key, parameters), ...createFormatters(language) };
}

const TRANSLATORS = { ko: createTranslator('ko'), en: createTranslator('en') };

export function getTranslator(language: Language): Translator {
  return TRANSLATORS[language];
}

/** Returns the first supported language in the device's preference order, else English. */
export function resolveLanguage(deviceLanguageCodes: readonly (string | null)[]): Language {
  const isSupported = (code: string | null): code is Language => LANGUAGES.includes(code as Language);
  return deviceLanguageCodes.find(isSupported) ?? 'en';
}
