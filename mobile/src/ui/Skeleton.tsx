import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** A grey block in the shape of what is loading; `className` gives the shape. */
export function Skeleton({ className }: { className: string }): ReactElement {
  return (
    <View
      className={`rounded-lg bg-line ${useReducedMotion() ? '' : 'animate-pulse'} ${className}`}
    />
  );
}
