import { useLocalSearchParams } from 'expo-router';

import { DrinkTypeEditor } from '@/components/drinks/DrinkTypeEditor';

export default function DrinkTypeScreen() {
  const { id, copy } = useLocalSearchParams<{ id?: string; copy?: string }>();
  return <DrinkTypeEditor editId={id} copyId={copy} />;
}
