import { createContext, type PropsWithChildren, useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

export const DOUBLE_TAP_MS = 500;
const RADIUS = 24;

interface Spot {
  left: number;
  top: number;
}

export const ShieldContext = createContext<(x: number, y: number) => void>(() => {});

/**
 * A tap often changes what is under the finger, so the second half of a double tap would hit
 * something else. This covers the spot for a moment, and leaves the rest of the screen live.
 */
export function DoubleTapShield({ children }: PropsWithChildren) {
  const [spot, setSpot] = useState<Spot | null>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const cover = useCallback((x: number, y: number) => {
    setSpot({ left: x - RADIUS, top: y - RADIUS });
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setSpot(null), DOUBLE_TAP_MS);
  }, []);

  return (
    <ShieldContext value={cover}>
      {children}
      {spot && <View onStartShouldSetResponder={() => true} style={[styles.shield, spot]} />}
    </ShieldContext>
  );
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: RADIUS * 2, height: RADIUS * 2 },
});
