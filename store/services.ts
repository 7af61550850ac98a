import { type Clock, clock } from '@/device/clock';
import { hapticTick } from '@/device/haptics';
import { type Links, links } from '@/device/links';
import { notifier } from '@/device/notifier';
import type { Storage } from '@/storage/repository';
import { sqliteStorage } from '@/storage/sqliteStorage';
import type { Notifier } from '@/types/notifier';

/** Everything outside the store that its thunks use. */
export interface Services {
  storage: Storage;
  clock: Clock;
  notifier: Notifier;
  links: Links;
  hapticTick(): void;
}

export const deviceServices: Services = {
  storage: sqliteStorage,
  clock,
  notifier,
  links,
  hapticTick,
};
