export { AcceptedStack as default } from '@/components/navigation/Routes';

// A screen opened by a link has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
