import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

const VARIANTS = {
  display: 'text-display font-bold',
  headline: 'text-headline font-bold',
  title: 'text-title font-semibold',
  heading: 'text-heading font-semibold',
  strong: 'text-body font-semibold',
  body: 'text-body font-regular',
  label: 'text-small font-semibold',
  small: 'text-small font-regular',
  caption: 'text-caption font-regular',
  micro: 'text-micro font-semibold',
};

const COLOURS = {
  ink: 'text-ink',
  'ink-soft': 'text-ink-soft',
  'ink-faint': 'text-ink-faint',
  'action-ink': 'text-action-ink',
  'brand-ink': 'text-brand-ink',
  'good-ink': 'text-good-ink',
  'caution-ink': 'text-caution-ink',
  'on-fill': 'text-on-fill',
};
export type TextColour = keyof typeof COLOURS;

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  colour?: TextColour;
}

export function Text({
  variant = 'body',
  colour = 'ink',
  className = '',
  ...props
}: Props): ReactElement {
  return (
    <NativeText className={`${VARIANTS[variant]} ${COLOURS[colour]} ${className}`} {...props} />
  );
}
