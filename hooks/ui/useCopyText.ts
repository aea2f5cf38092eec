import { useServices } from '@/hooks/data/useServices';

import { useSnackbar } from './useSnackbar';
import { useTranslator } from './useTranslator';

/** Returns a function that copies `text` and confirms it with `message`, by default "Copied". */
export function useCopyText(): (text: string, message?: string) => Promise<void> {
  const { clipboard, haptics } = useServices().dependencies;
  const showSnackbar = useSnackbar();
  const { t } = useTranslator();
  return async (text, message = t('common.copied')) => {
    try {
      await clipboard.writeText(text);
      haptics.playSelection();
      showSnackbar(message);
    } catch {
      showSnackbar(t('campaignDetail.copyFailed'));
    }
  };
}
