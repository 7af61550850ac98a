import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

// Android's own haptics, unlike its vibrator, need no permission.
const ticks: Partial<Record<typeof Platform.OS, () => Promise<void>>> = {
  ios: selectionAsync,
  android: () => performAndroidHapticsAsync(AndroidHaptics.Clock_Tick),
};

export function hapticTick(): void {
  // A phone that cannot tick still shows the toast.
  ticks[Platform.OS]?.().catch(() => {});
}
