import { defineMessages } from '../defineMessages';

export const excelExport = defineMessages({
  ko: {},
  en: {},
});
