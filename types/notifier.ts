export interface Reminder {
  id: string;
  /** 1 is Monday and 7 is Sunday. */
  weekday: number;
  /** `HH:mm` */
  time: string;
  title: string;
  body: string;
}

export type Permission = 'granted' | 'notAsked' | 'denied' | 'unavailable';

export interface Notifier {
  permission(): Promise<Permission>;
  askPermission(): Promise<Permission>;
  /** Leaves exactly these scheduled. With none, it also clears those already delivered. */
  schedule(reminders: Reminder[]): Promise<void>;
  /** Reports the id of a tapped reminder, including the one that launched the app. */
  watchTaps(onTap: (id: string) => void): () => void;
}
