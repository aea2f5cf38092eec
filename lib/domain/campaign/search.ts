interface Searchable {
  title: string;
  brand?: string | null;
  agency?: string | null;
}

const FIRST_SYLLABLE_CODE = 0xac00;
const FIRST_INITIAL_CODE = 0x1100;
const SYLLABLES_PER_INITIAL = 588;
const SYLLABLES_PER_VOWEL = 28;
/** Final consonants in Unicode order; a compound one is spelled as the two keys that type it. */
const FINAL_CONSONANTS =
  'ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ'.split(
    ' ',
  );
/** By vowel index, how many compound vowels start with that vowel and directly follow it: ㅗ, ㅜ and ㅡ. */
const COMPOUND_VOWEL_COUNTS: Record<number, number> = { 8: 3, 13: 3, 18: 1 };
/** The dots with which a Cheonjiin keyboard starts a vowel, after the consonant or syllable before them. */
const UNFINISHED_VOWEL_PATTERN = /([\u1100-\u1112가-힣])[\u119e\u11a2]+$/;
/** Keyboards merge these pairs when two initial consonants are typed in a row. */
const COMPOUND_CONSONANTS: Record<string, string> = {
  ㄳ: 'ㄱㅅ',
  ㄵ: 'ㄴㅈ',
  ㄶ: 'ㄴㅎ',
  ㄺ: 'ㄹㄱ',
  ㄻ: 'ㄹㅁ',
  ㄼ: 'ㄹㅂ',
  ㄽ: 'ㄹㅅ',
  ㄾ: 'ㄹㅌ',
  ㄿ: 'ㄹㅍ',
  ㅀ: 'ㄹㅎ',
  ㅄ: 'ㅂㅅ',
};
/** No field is this long, and a much longer pattern exceeds the regular expression engine's limits. */
const MAX_QUERY_LENGTH = 500;
const ANY_SPACES = '\\s*';

function formatCodeRange(firstCode: number, count: number): string {
  return `${String.fromCharCode(firstCode)}-${String.fromCharCode(firstCode + count - 1)}`;
}

/** An initial consonant matches itself and every syllable that starts with it. */
function buildCharacterPattern(character: string): string {
  if (!/[\u1100-\u1112]/.test(character)) return character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&');
  const initialIndex = character.charCodeAt(0) - FIRST_INITIAL_CODE;
  const firstCode = FIRST_SYLLABLE_CODE + initialIndex * SYLLABLES_PER_INITIAL;
  return `[${character}${formatCodeRange(firstCode, SYLLABLES_PER_INITIAL)}]`;
}

/**
 * Matches what a syllable can still become while it is being composed: 호 may gain a final consonant (홍)
 * or a second vowel (화), and the final consonant of 캎 may start the next syllable (카페).
 */
function buildComposingPattern(character: string): string {
  if (!/[가-힣]/.test(character)) return buildCharacterPattern(character);
  const code = character.charCodeAt(0);
  const finalIndex = (code - FIRST_SYLLABLE_CODE) % SYLLABLES_PER_VOWEL;
  const finalKeys = FINAL_CONSONANTS[finalIndex - 1];
  if (finalKeys === undefined) {
    const vowelIndex = ((code - FIRST_SYLLABLE_CODE) % SYLLABLES_PER_INITIAL) / SYLLABLES_PER_VOWEL;
    const vowelCount = 1 + (COMPOUND_VOWEL_COUNTS[vowelIndex] ?? 0);
    return `[${formatCodeRange(code, vowelCount * SYLLABLES_PER_VOWEL)}]`;
  }

  const remainingFinalIndex = FINAL_CONSONANTS.indexOf(finalKeys.slice(0, -1)) + 1;
  const shortenedSyllable = String.fromCharCode(code - finalIndex + remainingFinalIndex);
  const nextInitial = buildCharacterPattern(finalKeys.slice(-1).normalize('NFKC'));
  return `(?:${character}|${shortenedSyllable}${ANY_SPACES}${nextInitial})`;
}

/** NFKC composes decomposed Hangul, folds full-width letters and maps ㅋ to the initial consonant U+110F. */
function splitQuery(query: string): string[] {
  const expandedQuery = [...query].map((character) => COMPOUND_CONSONANTS[character] ?? character).join('');
  const normalizedQuery = expandedQuery.normalize('NFKC').replace(/[\s\u200b]/g, '');
  return [...normalizedQuery.replace(UNFINISHED_VOWEL_PATTERN, '$1')];
}

const searchTextCache = new WeakMap<readonly Searchable[], string[]>();

/** Stored text never contains NUL. One `normalize` call over the joined text is faster than one per campaign. */
function getSearchTexts(campaigns: readonly Searchable[]): string[] {
  const texts =
    searchTextCache.get(campaigns) ??
    campaigns
      .map(({ title, brand, agency }) => `${title}\x01${brand ?? ''}\x01${agency ?? ''}`)
      .join('\0')
      .normalize('NFKC')
      .split('\0');
  searchTextCache.set(campaigns, texts);
  return texts;
}

function findMatches<T extends Searchable>(campaigns: readonly T[], patterns: string[]): T[] {
  const expression = new RegExp(patterns.join(ANY_SPACES), 'i');
  const texts = getSearchTexts(campaigns);
  return campaigns.filter((_campaign, index) => expression.test(texts[index] ?? ''));
}

/**
 * Returns the campaigns whose title, brand or agency contains `query`. Case,
 * spaces and normalization form are ignored, and an initial consonant matches its syllables. If nothing
 * matches exactly, the last syllable is treated as still being composed.
 */
export function searchCampaigns<T extends Searchable>(campaigns: readonly T[], query: string): readonly T[] {
  const characters = splitQuery(query);
  const lastCharacter = characters.at(-1);
  if (lastCharacter === undefined) return campaigns;
  if (characters.length > MAX_QUERY_LENGTH) return [];

  const patterns = characters.map(buildCharacterPattern);
  const exactMatches = findMatches(campaigns, patterns);
  if (exactMatches.length > 0) return exactMatches;
  return findMatches(campaigns, [...patterns.slice(0, -1), buildComposingPattern(lastCharacter)]);
}
