import { defineMessages } from '../defineMessages';

export const campaignList = defineMessages({
  ko: {},
  en: {},
});
