import { countCodePoints, MAX_LONG_TEXT_LENGTH } from '../limits';
import { cleanMultilineText } from '../parsers/text';

export const MIN_ANALYSIS_LENGTH = 10;

/** A page title is at most this long; a browser shares it together with the address. */
const MAX_PAGE_TITLE_LENGTH = 60;
const WEB_ADDRESSES = /(?:https?:\/\/|www\.)\S+/gi;

export type TextProblem = 'tooShort' | 'tooLong' | 'linkOnly';

export interface AnalysisText {
  /** The text as it is sent, counted and saved. It is never shortened. */
  text: string;
  length: number;
  problem: TextProblem | null;
  /** True for what looks like a page's title and address. It can be analysed, but rarely holds a date. */
  isLinkWithTitle: boolean;
}

export function prepareAnalysisText(rawText: string): AnalysisText {
  const text = cleanMultilineText(rawText);
  const length = countCodePoints(text);
  const textWithoutLinks = text.replace(WEB_ADDRESSES, '').trim();
  const hasLink = textWithoutLinks !== text;

  let problem: TextProblem | null = null;
  if (length > MAX_LONG_TEXT_LENGTH) problem = 'tooLong';
  else if (hasLink && textWithoutLinks === '') problem = 'linkOnly';
  else if (length < MIN_ANALYSIS_LENGTH) problem = 'tooShort';

  const isLinkWithTitle =
    problem === null &&
    hasLink &&
    textWithoutLinks.length <= MAX_PAGE_TITLE_LENGTH &&
    !/\d/.test(textWithoutLinks);
  return { text, length, problem, isLinkWithTitle };
}
