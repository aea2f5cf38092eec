/** Zero-width, directional and filler characters, which arrive with text copied from other apps. */
const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\u3164\uFEFF]/g;
/** Control characters other than tab and line feed. PostgreSQL refuses NUL. */
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000B-\u001F\u007F]/g;
/** With the `u` flag the range matches only surrogates that are not part of a pair. */
const LONE_SURROGATES = /[\uD800-\uDFFF]/gu;

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '');
}

/** Prepares structured input for parsing: full-width forms become ASCII and outer spaces are removed. */
export function normalizeInput(text: string): string {
  return removeInvisibleCharacters(text).normalize('NFKC').trim();
}

export function isBlank(text: string): boolean {
  return normalizeInput(text) === '';
}

/** Returns free text as it is stored: NFC, with `\n` line breaks and no control characters or outer spaces. */
export function cleanMultilineText(text: string): string {
  const cleanText = text
    .replace(/\r\n?/g, '\n')
    .replace(CONTROL_CHARACTERS, '')
    .replace(LONE_SURROGATES, '')
    .normalize('NFC')
    .trim();
  return isBlank(cleanText) ? '' : cleanText;
}

export function cleanSingleLineText(text: string): string {
  return cleanMultilineText(text).replace(/\s+/g, ' ');
}
