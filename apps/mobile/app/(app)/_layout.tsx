export { SignedInLayout as default } from '@/features/shell/SignedInLayout';

// A screen opened by a link has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };
