import { defineMessages } from '../defineMessages';

export const social = defineMessages({
  ko: {},
  en: {},
});
