import { defineMessages } from '../defineMessages';

export const widget = defineMessages({
  ko: {},
  en: {},
});
