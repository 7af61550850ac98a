import type { Notifier } from '@/types/notifier';

/** A browser cannot schedule a notification for when the page is closed. */
export const notifier: Notifier = {
  permission: async () => 'unavailable',
  askPermission: async () => 'unavailable',
  schedule: async () => {},
  watchTaps: () => () => {},
};
