import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { usePalette, type Colour } from '@/theme';

import { Touchable } from './Touchable';

export type IconName = keyof typeof Ionicons.glyphMap;

export function Icon({
  name,
  size = 20,
  colour = 'ink-soft',
}: {
  name: IconName;
  size?: number;
  colour?: Colour;
}): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[colour]} />;
}

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  colour?: Colour;
  /** Draws a dark disc behind the icon, to stand on a photo. */
  onPhoto?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  colour,
  onPhoto,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      className={`h-11 w-11 items-center justify-center rounded-full ${onPhoto ? 'bg-veil' : ''}`}
      {...props}
    >
      <Icon name={icon} size={24} colour={colour ?? (onPhoto ? 'on-fill' : 'ink')} />
    </Touchable>
  );
}
