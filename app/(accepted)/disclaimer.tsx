import { StackPage } from '@/components/navigation/Page';
import { Disclaimer } from '@/components/onboarding/Disclaimer';

export default function DisclaimerScreen() {
  return (
    <StackPage title="Disclaimer">
      <Disclaimer />
    </StackPage>
  );
}
