import { StyleSheet, Text, type TextProps } from 'react-native';

import { type Tone, typeScale } from '@/constants/theme';

import { usePalette } from './palette';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  tone?: Tone;
  isCentred?: boolean;
  /** Marks it as a heading of this level. */
  level?: 1 | 2;
}

export function Words({
  variant = 'body',
  tone = 'text',
  isCentred,
  level,
  style,
  ...rest
}: Props) {
  const color = usePalette()[tone];
  return (
    <Text
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      style={[styles.base, variants[variant], isCentred && styles.centred, { color }, style]}
    />
  );
}

export const Caption = (props: Props) => <Words variant="caption" tone="muted" {...props} />;

export const SectionLabel = (props: Props) => (
  <Words variant="label" tone="muted" level={2} {...props} />
);

const variants = StyleSheet.create(typeScale);
const styles = StyleSheet.create({
  base: { flexShrink: 1, minWidth: 0, fontVariant: ['tabular-nums'] },
  centred: { textAlign: 'center' },
});
