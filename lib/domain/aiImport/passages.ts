import type { SourceSpan } from './analysis';

/** A run of the source text. `field` is null between the passages that fields came from. */
export interface Passage {
  text: string;
  field: SourceSpan['field'] | null;
}

const MAX_UNABRIDGED_LENGTH = 240;
const MAX_UNABRIDGED_LINE_COUNT = 7;
const EXCERPT_CONTEXT_LENGTH = 14;
const EXCERPT_FALLBACK_LENGTH = 100;
const ELLIPSIS = '…';

/** Splits `text` into runs that add up to it. A span that overlaps an earlier one is left out. */
export function splitPassages(text: string, spans: readonly SourceSpan[]): Passage[] {
  const characters = [...text];
  const passages: Passage[] = [];
  let offset = 0;
  for (const { field, start, end } of [...spans].sort((first, second) => first.start - second.start)) {
    if (start < offset) continue;
    passages.push(
      { text: characters.slice(offset, start).join(''), field: null },
      { text: characters.slice(start, end).join(''), field },
    );
    offset = end;
  }
  passages.push({ text: characters.slice(offset).join(''), field: null });
  return passages.filter((passage) => passage.text !== '');
}

/** Returns true when showing all of `text` would push the draft off the first screen. */
export function needsExcerpt(text: string): boolean {
  return text.length > MAX_UNABRIDGED_LENGTH || text.split('\n').length > MAX_UNABRIDGED_LINE_COUNT;
}

/** Like `takeLineEnd`, it cuts between words where it can, so that no number is shown in part. */
function takeLineStart(text: string, length: number): string {
  const characters = [...(text.split('\n', 1)[0] ?? '')];
  const start = characters.slice(0, length).join('');
  return characters.length > length ? start.replace(/\s\S*$/, '') + ELLIPSIS : start;
}

/** A passage that starts a line keeps the line above, which is its label on campaign pages. */
function takeLineEnd(text: string, length: number): string {
  const lastLine = text.replace(/\n+$/, ' ').split('\n').at(-1) ?? '';
  const characters = [...lastLine];
  const end = characters.slice(-length).join('');
  return characters.length > length ? ELLIPSIS + end.replace(/^\S*\s/, '') : end;
}

/** Keeps the highlighted passages with a few words around each, one to a line. */
export function getExcerpt(passages: readonly Passage[]): Passage[] {
  if (passages.every(({ field }) => field === null)) {
    const text = passages.map((passage) => passage.text).join('');
    return [{ text: takeLineStart(text.replace(/\s+/g, ' '), EXCERPT_FALLBACK_LENGTH), field: null }];
  }
  return passages.map((passage, index) => {
    const { text, field } = passage;
    if (field !== null || (text.length <= 2 * EXCERPT_CONTEXT_LENGTH && !text.includes('\n'))) return passage;
    const after = takeLineStart(text, EXCERPT_CONTEXT_LENGTH);
    const before = takeLineEnd(text, EXCERPT_CONTEXT_LENGTH);
    if (index === 0) return { text: before, field };
    if (index === passages.length - 1) return { text: after, field };
    const hasOwnLine = text.trimEnd().includes('\n') || !text.includes('\n');
    return { text: `${after}\n${hasOwnLine ? before : ''}`, field };
  });
}
