/** `error` names the cause and is a key of the `form` message scope. */
export type ParseResult<Value> = { isValid: true; value: Value } | { isValid: false; error: ParseError };

export type ParseError =
  | 'form.amountInvalid'
  | 'form.amountAmbiguous'
  | 'form.amountNegative'
  | 'form.amountFractional'
  | 'form.amountTooLarge'
  | 'form.dayCountInvalid'
  | 'form.phoneInvalid'
  | 'form.phoneNotMobile'
  | 'form.urlInvalid'
  | 'form.urlMultiple'
  | 'form.urlSchemeUnsupported'
  | 'form.urlTooLong'
  | 'form.emailInvalid';

export function acceptValue<Value>(value: Value): ParseResult<Value> {
  return { isValid: true, value };
}

export function rejectInput(error: ParseError): ParseResult<never> {
  return { isValid: false, error };
}
