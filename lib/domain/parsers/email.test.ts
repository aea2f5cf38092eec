import { parseEmail } from './email';

test.each([
  ' Me+Blog@Example.COM\n',
  'ｍｅ+blog＠example.com',
  'mailto:me+blog@example.com',
  '나 <me+blog@example.com>',
])('parseEmail normalizes %j', (text) => {
  expect(parseEmail(text)).toEqual({ isValid: true, value: 'me+blog@example.com' });
});

test.each([
  'me',
  'me@naver',
  'me@naver,com',
  'm e@example.com',
  'me..you@example.com',
  'a@example.com, b@example.com',
])('parseEmail refuses %j', (text) => {
  expect(parseEmail(text)).toEqual({ isValid: false, error: 'form.emailInvalid' });
});
