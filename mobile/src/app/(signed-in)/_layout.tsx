export { SignedInLayout as default } from '@/features/shell/layouts/SignedInLayout';

// A link straight to a form still has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };
