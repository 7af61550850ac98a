import { Page } from '@/components/navigation/Page';
import { LogDock } from '@/components/today/LogDock';
import { TodayList } from '@/components/today/TodayList';

export default function Today() {
  return (
    <Page>
      <TodayList />
      <LogDock />
    </Page>
  );
}
