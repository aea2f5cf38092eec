import { countCodePoints, MAX_URL_LENGTH } from '../limits';
import { acceptValue, rejectInput, type ParseResult } from './parseResult';
import { cleanSingleLineText, removeInvisibleCharacters } from './text';

const MAX_DISPLAY_LENGTH = 28;
const EMBEDDED_URL = /https?:\/\/[^\s<>"]*/gi;
/** A scheme has no dot, which distinguishes it from `example.com:8080`. */
const SCHEME = /^[a-z][a-z\d+-]*:/i;
/** Captures the scheme, the host with its port, and the rest. User information does not match. */
const WEB_URL = /^(https?):\/\/((?:[a-z\d가-힣_-]+\.)+[a-z\d가-힣-]{2,}(?::\d{1,5})?)([/?#]\S*)?$/i;

/** Removes the punctuation of the surrounding sentence, but keeps a bracket that the URL opened. */
function trimSentencePunctuation(url: string): string {
  const trimmedUrl = url.replace(/[.,!]{1,3}$/, '');
  return /[([]/.test(trimmedUrl) ? trimmedUrl : trimmedUrl.replace(/[)\]]$/, '');
}

/**
 * Parses an http or https URL. A URL without a scheme gets https, and text from a share sheet,
 * such as a post title followed by its address, yields the one URL that it contains.
 */
export function parseUrl(text: string): ParseResult<string> {
  const input = cleanSingleLineText(removeInvisibleCharacters(text));
  const [embeddedUrl, ...otherUrls] = new Set(input.match(EMBEDDED_URL));
  if (otherUrls.length > 0) return rejectInput('form.urlMultiple');
  if (embeddedUrl === undefined && SCHEME.test(input)) return rejectInput('form.urlSchemeUnsupported');

  let url = `https://${input.replace(/^\/\//, '')}`;
  // `example.com/?next=https://other.example` is one URL, not a sentence that contains one.
  const isSchemelessUrl = WEB_URL.test(url.slice(0, MAX_URL_LENGTH));
  if (embeddedUrl !== undefined && !isSchemelessUrl) {
    url = embeddedUrl === input ? input : trimSentencePunctuation(embeddedUrl);
  }
  if (countCodePoints(url) > MAX_URL_LENGTH) return rejectInput('form.urlTooLong');

  const [, scheme, host, rest = ''] = WEB_URL.exec(url) ?? [];
  if (scheme === undefined || host === undefined) return rejectInput('form.urlInvalid');
  return acceptValue(`${scheme.toLowerCase()}://${host.toLowerCase()}${rest}`);
}

/** Returns `url` for display: without its scheme, `www.` and trailing slash, and shortened if long. */
export function formatUrl(url: string): string {
  const characters = [...url.replace(/^https?:\/\/(?:www\.)?/i, '').replace(/\/$/, '')];
  const ellipsis = characters.length > MAX_DISPLAY_LENGTH ? '…' : '';
  return characters.slice(0, MAX_DISPLAY_LENGTH).join('') + ellipsis;
}
