import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { layout, Line } from '@/components/ui/layout';
import { Words } from '@/components/ui/Words';
import { space } from '@/constants/theme';
import type { Day } from '@/types/model';
import { shiftWeek, weekOf } from '@/utils/calendar';
import { formatWeek } from '@/utils/formatTime';

interface Props {
  week: Day;
  today: Day;
  onChange(week: Day): void;
}

export function WeekBar({ week, today, onChange }: Props) {
  return (
    <Card isFlush>
      <Line gap="none" style={{ padding: space.xs }}>
        <IconButton
          icon="chevron-back"
          label="Previous week"
          tone="accent"
          repeats
          onPress={() => onChange(shiftWeek(week, -1))}
        />
        <Words variant="strong" isCentred aria-live="polite" style={layout.fill}>
          {formatWeek(week, today)}
        </Words>
        <IconButton
          icon="chevron-forward"
          label="Next week"
          tone="accent"
          repeats
          disabled={week >= weekOf(today)}
          onPress={() => onChange(shiftWeek(week, 1))}
        />
      </Line>
    </Card>
  );
}
