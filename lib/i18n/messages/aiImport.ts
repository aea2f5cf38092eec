import { defineMessages } from '../defineMessages';

export const aiImport = defineMessages({
  ko: {},
  en: {},
});
