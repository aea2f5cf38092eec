import { defineMessages } from '../defineMessages';

export const campaignForm = defineMessages({
  ko: {},
  en: {},
});
