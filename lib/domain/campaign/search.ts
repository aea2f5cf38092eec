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
const INITIAL_CONSONANT = /[\u1100-\u1112]/;

function formatCodeRange(firstCode: number, count: number): string {
  return `${String.fromCharCode(firstCode)}-${String.fromCharCode(firstCode + count - 1)}`;
}

/** An initial consonant matches itself and every syllable that starts with it. */
function buildCharacterPattern(character: string): string {
  if (!INITIAL_CONSONANT.test(character)) return character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&');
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
  return `(?:${character}|${shortenedSyllable}${nextInitial})`;
}

/** NFKC composes decomposed Hangul, folds full-width letters and maps ㅋ to the initial consonant U+110F. */
function splitQuery(query: string): string[] {
  const expandedQuery = [...query].map((character) => COMPOUND_CONSONANTS[character] ?? character).join('');
  const normalizedQuery = expandedQuery
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\u200b]/g, '');
  return [...normalizedQuery.replace(UNFINISHED_VOWEL_PATTERN, '$1')];
}

const searchTextCache = new WeakMap<Searchable, string>();

/** The separator is a control character, so that no query matches across two fields. */
function getSearchText(campaign: Searchable): string {
  const cachedText = searchTextCache.get(campaign);
  if (cachedText !== undefined) return cachedText;
  const { title, brand, agency } = campaign;
  const text = `${title}\x01${brand ?? ''}\x01${agency ?? ''}`
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll(' ', '');
  searchTextCache.set(campaign, text);
  return text;
}

function findPattern<T extends Searchable>(campaigns: readonly T[], patterns: string[]): T[] {
  const expression = new RegExp(patterns.join(''));
  return campaigns.filter((campaign) => expression.test(getSearchText(campaign)));
}

/** Without a JIT, a substring search is several times faster than a regular expression. */
function findSubstring<T extends Searchable>(campaigns: readonly T[], substring: string): T[] {
  return campaigns.filter((campaign) => getSearchText(campaign).includes(substring));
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
  const text = characters.join('');
  const exactMatches = INITIAL_CONSONANT.test(text)
    ? findPattern(campaigns, patterns)
    : findSubstring(campaigns, text);
  if (exactMatches.length > 0) return exactMatches;
  return findPattern(campaigns, [...patterns.slice(0, -1), buildComposingPattern(lastCharacter)]);
}
