import { StackPage } from '@/components/navigation/Page';
import { GoalForm } from '@/components/settings/GoalForm';
import { Reminders } from '@/components/settings/Reminders';
import { WeekProgressCard } from '@/components/settings/WeekProgressCard';

export default function Goals() {
  return (
    <StackPage title="Goals">
      <WeekProgressCard isAlwaysShown />
      <GoalForm />
      <Reminders />
    </StackPage>
  );
}
