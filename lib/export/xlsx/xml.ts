export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
export const SPREADSHEET_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

/**
 * Matches markup characters, the characters that XML 1.0 forbids, the carriage return (which XML
 * parsers normalize), and an underscore that a reader would take for the start of `_xHHHH_`.
 */
const UNSAFE_CHARACTER_PATTERN = /[&<>"\x00-\x08\x0b-\x1f\ufffe\uffff]|_(?=x[\da-f]{1,4}(?![\da-z]))/gi;

function escapeCharacter(character: string): string {
  return ENTITIES[character] ?? `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;
}

/** Escapes `text` as an ST_Xstring (ECMA-376 part 1), for element content or an attribute value. */
export function escapeText(text: string): string {
  return text.replace(UNSAFE_CHARACTER_PATTERN, escapeCharacter);
}
