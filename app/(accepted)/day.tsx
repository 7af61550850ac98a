import { Redirect, useLocalSearchParams } from 'expo-router';

import { DiaryDay } from '@/components/diary/DiaryDay';
import { isDay } from '@/utils/calendar';

export default function DayScreen() {
  const { date } = useLocalSearchParams();
  return isDay(date) ? <DiaryDay day={date} /> : <Redirect href="/diary" />;
}
