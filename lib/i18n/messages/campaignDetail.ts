import { defineMessages } from '../defineMessages';

export const campaignDetail = defineMessages({
  ko: {},
  en: {},
});
