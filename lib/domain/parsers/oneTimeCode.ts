import { normalizeInput } from './text';

const SIX_DIGITS = /(?:^|\D)(\d{3})[ -]?(\d{3})(?!\d)/;

/** Returns the six digits in typed or pasted text, such as "123 456" or a whole message, else null. */
export function findOneTimeCode(text: string): string | null {
  const match = SIX_DIGITS.exec(normalizeInput(text));
  return match && `${match[1]}${match[2]}`;
}
