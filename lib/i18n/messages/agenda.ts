import { defineMessages } from '../defineMessages';

export const agenda = defineMessages({
  ko: {},
  en: {},
});
