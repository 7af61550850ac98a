import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column, Line } from '@/components/ui/layout';
import { Caption, Words } from '@/components/ui/Words';
import { totalsOf } from '@/estimates/totals';
import { formatAmount, formatCost, formatKcal } from '@/estimates/wording';
import { useAppSelector } from '@/store/hooks';
import { selectProfile } from '@/store/selectors';
import type { DrinkEntry } from '@/types/model';

function Total({
  name,
  value,
  isIncomplete,
}: {
  name: string;
  value: string;
  isIncomplete?: boolean;
}) {
  return (
    <Column gap="none" accessible style={styles.total}>
      <Caption>{name}</Caption>
      <Words variant="subheading" testID={`total-${name.toLowerCase()}`}>
        {value}
      </Words>
      {isIncomplete && <Caption>some missing</Caption>}
    </Column>
  );
}

export function TotalsCard({ label, entries }: { label?: string; entries: readonly DrinkEntry[] }) {
  const { displayUnit, currency } = useAppSelector(selectProfile);
  const { grams, kcal, cost } = totalsOf(entries);
  return (
    <Card label={label}>
      <Line wraps isTopAligned>
        <Total name="Alcohol" value={formatAmount(grams, displayUnit)} />
        <Total name="Energy" value={formatKcal(kcal)} isIncomplete={kcal.isIncomplete} />
        <Total name="Cost" value={formatCost(cost, currency)} isIncomplete={cost.isIncomplete} />
      </Line>
    </Card>
  );
}

const styles = StyleSheet.create({ total: { flexGrow: 1, flexShrink: 1 } });
