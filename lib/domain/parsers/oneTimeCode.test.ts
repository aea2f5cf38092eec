import { findOneTimeCode } from './oneTimeCode';

test.each([
  '012345',
  ' 012 345 ',
  '012-345',
  '０１２３４５',
  '[듀담] 인증번호는 012345입니다. 10분 안에 입력하세요.',
])('finds the code in %p', (text) => {
  expect(findOneTimeCode(text)).toBe('012345');
});

test.each(['', '01234', '0123456'])('finds no code in %p', (text) => {
  expect(findOneTimeCode(text)).toBeNull();
});
