import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Line } from '@/components/ui/layout';
import { Caption, Words } from '@/components/ui/Words';
import { space } from '@/constants/theme';
import { INDIVIDUAL_RISK, ONLY_ON_THIS_DEVICE } from '@/constants/wording';

const POINTS: { icon: IconName; title: string; text: string }[] = [
  {
    icon: 'car-outline',
    title: 'Never use it to decide whether to drive',
    text: 'Your real blood alcohol can differ markedly from the estimate, even when that shows zero.',
  },
  {
    icon: 'analytics-outline',
    title: 'It estimates, and cannot measure',
    text: `${INDIVIDUAL_RISK} It is not medical advice.`,
  },
  { icon: 'lock-closed-outline', title: 'It is private', text: ONLY_ON_THIS_DEVICE },
];

export function Disclaimer() {
  return (
    <Card style={{ gap: space.md }}>
      {POINTS.map(({ icon, title, text }) => (
        <Line key={title} isTopAligned gap="md">
          <Icon name={icon} tone="accent" />
          <Column gap="xs" fills>
            <Words variant="strong">{title}</Words>
            <Caption>{text}</Caption>
          </Column>
        </Line>
      ))}
    </Card>
  );
}
