import { formatUrl, parseUrl } from './url';

describe('parseUrl', () => {
  test.each([
    ['blog.naver.com/me/223', 'https://blog.naver.com/me/223'],
    ['  HTTPS://Blog.Naver.com/Me \n', 'https://blog.naver.com/Me'],
    ['http://example.com:8080?a=1', 'http://example.com:8080?a=1'],
    ['example.com:8080/post', 'https://example.com:8080/post'],
    ['//youtu.be/abc', 'https://youtu.be/abc'],
    ['듀담.한국/후기', 'https://듀담.한국/후기'],
    ['youtube.com/@me', 'https://youtube.com/@me'],
    ['example.com/?next=https://other.example', 'https://example.com/?next=https://other.example'],
    ['[네이버 블로그] 성수 카페 후기\nhttps://naver.me/abc', 'https://naver.me/abc'],
    ['가이드 (https://example.com/guide).', 'https://example.com/guide'],
    ['See https://example.com/wiki/A_(b)', 'https://example.com/wiki/A_(b)'],
  ])('reads %j as %s', (text, expected) => {
    expect(parseUrl(text)).toEqual({ isValid: true, value: expected });
  });

  test.each([
    ['블로그 주소', 'form.urlInvalid'],
    ['https://', 'form.urlInvalid'],
    ['me@example.com', 'form.urlInvalid'],
    ['https://naver.com@example.com', 'form.urlInvalid'],
    ['javascript:alert(1)', 'form.urlSchemeUnsupported'],
    ['intent://example.com', 'form.urlSchemeUnsupported'],
    ['https://a.example https://b.example', 'form.urlMultiple'],
  ])('refuses %j with %s', (text, error) => {
    expect(parseUrl(text)).toEqual({ isValid: false, error });
  });

  test('refuses a URL over the length limit', () => {
    expect(parseUrl(`example.com/${'a'.repeat(2000)}`)).toEqual({ isValid: false, error: 'form.urlTooLong' });
  });
});

test('formatUrl drops the scheme, www and trailing slash', () => {
  expect(formatUrl('https://www.instagram.com/p/abc/')).toBe('instagram.com/p/abc');
});
