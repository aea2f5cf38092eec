import { cleanSingleLineText } from './text';

/**
 * Splits at commas, line breaks and `#`, and drops duplicates. Spaces do not split, because a
 * required search keyword is often a phrase, such as `성수 맛집`.
 */
export function parseKeywords(text: string): string[] {
  return [...new Set(text.split(/[,，、#＃\r\n]/).map(cleanSingleLineText))].filter(Boolean);
}

/** A hashtag ends at the first space, so the spaces inside a keyword are removed. */
export function formatHashtags(keywords: readonly string[]): string {
  return [...new Set(keywords.map((keyword) => `#${keyword.replace(/\s/g, '')}`))].join(' ');
}
