export { SignedInStack as default } from '@/components/shell/SignedInStack';

/** A screen opened by a link has the tabs under it. */
export const unstable_settings = { anchor: '(tabs)' };
