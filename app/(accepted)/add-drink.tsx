import { useLocalSearchParams } from 'expo-router';

import { DrinkPicker } from '@/components/drinks/DrinkPicker';
import { isDay } from '@/utils/calendar';

export default function AddDrink() {
  const { date } = useLocalSearchParams();
  return <DrinkPicker day={isDay(date) ? date : undefined} />;
}
