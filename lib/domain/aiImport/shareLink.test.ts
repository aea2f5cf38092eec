import { redirectSystemPath } from './shareLink';

test.each(['duedam://expo-sharing', 'duedam://expo-sharing/'])('%s opens AI import', (path) => {
  expect(redirectSystemPath({ path })).toBe('/import');
});

test.each(['duedam://home', 'duedam://campaign/expo-sharing', '/', ''])('"%s" is left alone', (path) => {
  expect(redirectSystemPath({ path })).toBe(path);
});
