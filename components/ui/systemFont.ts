import { Platform } from 'react-native';

/** On the web, SVG text and raw inputs do not get the system font by themselves. */
export const systemFont = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
});
