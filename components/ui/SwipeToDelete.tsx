import { type PropsWithChildren, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { space } from '@/constants/theme';

import { outOfReach } from './accessibility';
import { layout } from './layout';
import { usePalette } from './palette';
import { Tap } from './Tap';
import { Words } from './Words';

/** A shortcut only: whatever it wraps must offer another way to delete. */
export function SwipeToDelete({ onDelete, children }: PropsWithChildren<{ onDelete(): void }>) {
  const { danger, sheet } = usePalette();
  const swipeable = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);

  const action = () => (
    <View {...outOfReach(!isOpen)}>
      <Tap
        style={[layout.fill, layout.centred, styles.action, { backgroundColor: danger }]}
        onPress={() => {
          swipeable.current?.close();
          onDelete();
        }}
      >
        <Words variant="strong" tone="page">
          Delete
        </Words>
      </Tap>
    </View>
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      <Swipeable
        ref={swipeable}
        overshootRight={false}
        renderRightActions={action}
        onSwipeableOpenStartDrag={() => setIsOpen(true)}
        onSwipeableClose={() => setIsOpen(false)}
      >
        {/* A drag must not end as a tap on the row. */}
        <View style={[{ backgroundColor: sheet }, isOpen && styles.shut]}>{children}</View>
      </Swipeable>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flexGrow: 0 },
  action: { paddingHorizontal: space.lg },
  shut: { pointerEvents: 'box-only' },
});
