import { useMemo } from 'react';

import { energyAndCost } from '@/components/diary/TotalsCard';
import { Card } from '@/components/ui/Card';
import { EmptyState, Unread } from '@/components/ui/EmptyState';
import { Column, Line } from '@/components/ui/layout';
import { Caption, Words } from '@/components/ui/Words';
import { STATS_WEEKS } from '@/constants/limits';
import { type Trend, trendOf } from '@/estimates/trend';
import { formatAmount, unitName } from '@/estimates/wording';
import { useAppSelector, useWeeks } from '@/store/hooks';
import { selectGoal, selectProfile, selectThisWeek, selectToday } from '@/store/selectors';
import type { Day } from '@/types/model';
import { weeksAround } from '@/utils/calendar';
import { formatDate, formatDay, formatWeek } from '@/utils/formatTime';

import { ChartCard } from './ChartCard';

const VISIBLE_DAYS = 14;

function WeeklyTotals({ weeks, today }: { weeks: Trend['weeks']; today: Day }) {
  const { displayUnit, currency } = useAppSelector(selectProfile);
  const firstLogged = weeks.findIndex(({ grams }) => grams > 0);
  return (
    <Card label="Weekly totals">
      {weeks
        .slice(firstLogged)
        .reverse()
        .map((totals) => (
          <Column key={totals.week} gap="none" accessible>
            <Line wraps isSpread gap="xs">
              <Words>{formatWeek(totals.week, today)}</Words>
              <Words variant="strong">{formatAmount(totals.grams, displayUnit)}</Words>
            </Line>
            <Caption>{energyAndCost(totals, currency)}</Caption>
          </Column>
        ))}
    </Card>
  );
}

function Charts({ trend: { days, weeks }, today }: { trend: Trend; today: Day }) {
  const unit = unitName(useAppSelector(selectProfile).displayUnit);
  const goal = useAppSelector(selectGoal).weeklyMaxStandard ?? undefined;
  const title = unit.charAt(0).toUpperCase() + unit.slice(1);
  return (
    <>
      <ChartCard
        title={`${title} per day`}
        visibleBars={VISIBLE_DAYS}
        periods={days.map(({ day, grams }) => ({
          label: formatDate(day),
          name: formatDay(day),
          grams,
        }))}
      />
      <ChartCard
        title={`${title} per week`}
        goal={goal}
        periods={weeks.map(({ week, grams }) => ({
          label: formatDate(week),
          name: formatWeek(week, today),
          grams,
        }))}
      />
      <WeeklyTotals weeks={weeks} today={today} />
    </>
  );
}

export function Trends() {
  const today = useAppSelector(selectToday);
  const thisWeek = useAppSelector(selectThisWeek);
  // One week more than is charted, since the days count back from today and not from Sunday.
  const read = useWeeks(useMemo(() => weeksAround(thisWeek, STATS_WEEKS, 0), [thisWeek]));
  const trend = useMemo(() => read.entries && trendOf(read.entries, today), [read.entries, today]);

  if (!trend) return <Unread {...read} />;
  if (trend.days.some(({ grams }) => grams > 0)) return <Charts trend={trend} today={today} />;
  return (
    <Card isFlush>
      <EmptyState
        icon="stats-chart-outline"
        title="No data yet"
        hint={`The drinks you log are charted here for ${STATS_WEEKS} weeks.`}
      />
    </Card>
  );
}
