import { Notice } from '@/components/ui/Notice';
import { Words } from '@/components/ui/Words';

const STEPS = [
  'Call the emergency number at once.',
  'Stay with them and keep them warm.',
  'If they are unconscious, put them on their side in the recovery position.',
];

export function FirstAid() {
  return (
    <Notice tone="danger" icon="medkit" title="First aid for alcohol poisoning">
      <Words variant="caption">
        <Words variant="captionStrong">The signs: </Words>
        confusion, cannot be woken, vomiting, seizures, slow or irregular breathing, cold or bluish
        skin. If someone has any of them:
      </Words>
      {STEPS.map((step, index) => (
        <Words key={step} variant="captionStrong">{`${index + 1}. ${step}`}</Words>
      ))}
      <Words variant="caption">
        No coffee and no cold shower. Never leave them to sleep it off.
      </Words>
    </Notice>
  );
}
