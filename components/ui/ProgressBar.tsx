import { StyleSheet, View } from 'react-native';

import { corner, type Signal, space } from '@/constants/theme';

import { usePalette } from './palette';

/** Repeats what the text beside it says, so screen readers skip it. */
export function ProgressBar({ share, tone }: { share: number; tone: Signal }) {
  const palette = usePalette();
  const width = `${Math.min(1, share) * 100}%` as const;
  return (
    <View aria-hidden style={[styles.bar, styles.track, { borderColor: palette[tone] }]}>
      <View style={[styles.bar, { width, backgroundColor: palette[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: space.sm, borderRadius: corner.round },
  track: { borderWidth: 1, overflow: 'hidden' },
});
