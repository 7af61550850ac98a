import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Line } from '@/components/ui/layout';
import { Tag } from '@/components/ui/Notice';
import { usePalette } from '@/components/ui/palette';
import { SectionLabel, Words } from '@/components/ui/Words';
import { space } from '@/constants/theme';
import { NOT_FOR_DRIVING } from '@/constants/wording';
import { bacFigure } from '@/estimates/wording';
import { useAppSelector } from '@/store/hooks';
import { selectProfile } from '@/store/selectors';

interface Props {
  label: string;
  perMille: number;
  testID?: string;
}

/** The large figure. It never appears without its notice. */
export function BacFigure({ label, perMille, testID }: Props) {
  const isRough = useAppSelector((state) => selectProfile(state).weightKg === null);
  return (
    <View>
      <Line wraps isSpread gap="xs">
        <SectionLabel>{label}</SectionLabel>
        {isRough && <Tag tone="data" text="rough estimate" />}
      </Line>
      <Line wraps isSpread gap="none" style={styles.figure}>
        <Words variant="figure" testID={testID}>
          {bacFigure(perMille)}
          <Words variant="heading" tone="muted">
            ‰
          </Words>
        </Words>
        <Words variant="captionStrong" tone="caution">
          {NOT_FOR_DRIVING}
        </Words>
      </Line>
    </View>
  );
}

/** Words about the upper estimate, keyed to its band in the chart. */
export function UpperLine({ children, testID }: PropsWithChildren<{ testID?: string }>) {
  const { data } = usePalette();
  return (
    <Line>
      <View style={[styles.swatch, { backgroundColor: data }]} />
      <Words variant="captionStrong" tone="data" testID={testID}>
        {children}
      </Words>
    </Line>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: 'baseline', columnGap: space.sm },
  swatch: { width: space.md, height: space.sm, borderRadius: 2, opacity: 0.35 },
});
