import { openSettings, openURL } from 'expo-linking';

export interface Links {
  openUrl(url: string): Promise<unknown>;
  openAppSettings(): Promise<unknown>;
}

export const links: Links = { openUrl: openURL, openAppSettings: openSettings };
