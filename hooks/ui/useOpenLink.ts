import { useServices } from '@/hooks/data/useServices';

import { useSnackbar } from './useSnackbar';
import { useTranslator } from './useTranslator';

const ALLOWED_SCHEME = /^(?:https?|tel):/i;

/** Returns a function that opens an http, https or tel URL, and tells the user when it cannot. */
export function useOpenLink(): (url: string) => Promise<void> {
  const { links } = useServices().dependencies;
  const showSnackbar = useSnackbar();
  const { t } = useTranslator();
  const showFailure = (): void => showSnackbar(t('common.openLinkFailed'));
  return async (url) => (ALLOWED_SCHEME.test(url) ? links.openUrl(url).catch(showFailure) : showFailure());
}
