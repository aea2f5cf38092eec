import { defineMessages } from '../defineMessages';

export const wedding = defineMessages({
  ko: {},
  en: {},
});
