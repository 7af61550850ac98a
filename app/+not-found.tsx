import { Redirect } from 'expo-router';

import { useAppSelector } from '@/store/hooks';
import { selectHasAccepted } from '@/store/selectors';

export default function NotFound() {
  return <Redirect href={useAppSelector(selectHasAccepted) ? '/' : '/onboarding'} />;
}
