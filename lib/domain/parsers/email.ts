import { acceptValue, rejectInput, type ParseResult } from './parseResult';
import { normalizeInput } from './text';

const MAX_EMAIL_LENGTH = 254;
const EMAIL = /^[\w!#$%&'*+/=?^`{|}~-]+(?:\.[\w!#$%&'*+/=?^`{|}~-]+)*@(?:[a-z\d][a-z\d-]*\.)+[a-z][a-z\d-]+$/;
/** The form in which mail apps copy an address: `Name <address>`. */
const NAMED_ADDRESS = /^[^<>]*<([^<>]+)>$/;

/** Parses an e-mail address into lower case. */
export function parseEmail(text: string): ParseResult<string> {
  const email = normalizeInput(text)
    .toLowerCase()
    .replace(NAMED_ADDRESS, '$1')
    .replace(/^mailto:/, '');
  return email.length <= MAX_EMAIL_LENGTH && EMAIL.test(email)
    ? acceptValue(email)
    : rejectInput('form.emailInvalid');
}
