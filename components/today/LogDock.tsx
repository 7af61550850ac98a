import { LinearGradient } from 'expo-linear-gradient';
import { router, useFocusEffect } from 'expo-router';
import { memo, useCallback, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useSizeCheck } from '@/components/drinks/useSizeCheck';
import { useTabBarClearance } from '@/components/navigation/TabBar';
import { Icon } from '@/components/ui/Icon';
import { layout, Line } from '@/components/ui/layout';
import { usePalette } from '@/components/ui/palette';
import { Tap } from '@/components/ui/Tap';
import { Words } from '@/components/ui/Words';
import { corner, floatingShadow, size, space } from '@/constants/theme';
import { repeatDrink } from '@/store/entries';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectRepeats } from '@/store/selectors';
import type { Serving } from '@/types/model';

export const DOCK_HEIGHT = size.bar + space.md;

function RepeatPills() {
  const dispatch = useAppDispatch();
  const { accent, accentTint } = usePalette();
  const isSizeRight = useSizeCheck();
  const latest = useAppSelector(selectRepeats);
  // Pills keep their places while Today is open, so the same spot logs the same drink again.
  const [held, setHeld] = useState<Serving[]>([]);
  useFocusEffect(useCallback(() => () => setHeld([]), []));
  const placeOf = ({ drinkTypeId }: Serving) => {
    const index = held.findIndex((serving) => serving.drinkTypeId === drinkTypeId);
    return index < 0 ? held.length : index;
  };
  const servings = [...latest].sort((a, b) => placeOf(a) - placeOf(b));

  async function repeat(serving: Serving) {
    if (!(await isSizeRight({ ...serving, quantity: 1 }))) return;
    if (held.length === 0) setHeld(servings);
    await dispatch(repeatDrink(serving));
  }

  if (servings.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.pills}
    >
      {servings.map((serving) => (
        <Tap
          key={serving.drinkTypeId}
          testID="repeat-drink"
          aria-label={`Log ${serving.nameSnapshot} ${serving.volumeMl} ml`}
          onPress={() => repeat(serving)}
          style={[layout.line, styles.pill, { backgroundColor: accentTint, borderColor: accent }]}
        >
          <Icon name="add" tone="accent" size={18} />
          <View>
            <Words variant="captionStrong" tone="accent">
              {serving.nameSnapshot}
            </Words>
            <Words variant="caption">{serving.volumeMl} ml</Words>
          </View>
        </Tap>
      ))}
    </ScrollView>
  );
}

/** Both ways to log a drink, under the thumb, however many cards are above them. */
export const LogDock = memo(function LogDock() {
  const { page, accent } = usePalette();
  const paddingBottom = useTabBarClearance() + space.sm;
  return (
    <View style={[styles.dock, { paddingBottom }]}>
      <LinearGradient
        colors={[`${page}00`, page, page]}
        locations={[0, 0.16, 1]}
        style={[StyleSheet.absoluteFill, layout.untouchable]}
      />
      <Line gap="none" style={[layout.column, styles.row]}>
        <RepeatPills />
        <LinearGradient
          colors={[`${page}00`, page]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={[styles.pillsFade, layout.untouchable]}
        />
        <Tap
          testID="add-drink"
          aria-label="Add drink"
          onPress={() => router.push('/add-drink')}
          style={[layout.centred, styles.add, { backgroundColor: accent }]}
        >
          <Icon name="add" tone="onAccent" size={30} />
        </Tap>
      </Line>
    </View>
  );
});

const styles = StyleSheet.create({
  dock: { position: 'absolute', left: 0, right: 0, bottom: 0, paddingTop: space.md },
  row: { justifyContent: 'flex-end', paddingRight: space.md },
  pills: { gap: space.sm, paddingHorizontal: space.md, alignItems: 'center' },
  pillsFade: { alignSelf: 'stretch', width: space.md, marginLeft: -space.md },
  pill: {
    minHeight: size.control,
    gap: space.xs,
    paddingLeft: space.sm + space.xs,
    paddingRight: space.md,
    borderWidth: 1,
    borderRadius: corner.round,
  },
  add: {
    width: size.bar,
    height: size.bar,
    marginLeft: space.xs,
    borderRadius: corner.round,
    boxShadow: floatingShadow,
  },
});
