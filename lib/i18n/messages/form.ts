import { defineMessages } from '../defineMessages';

export const form = defineMessages({
  ko: {},
  en: {},
});
