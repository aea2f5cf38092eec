import { defineMessages } from '../defineMessages';

export const shell = defineMessages({
  ko: {},
  en: {},
});
