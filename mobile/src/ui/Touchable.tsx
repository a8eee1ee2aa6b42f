import type { ReactElement, Ref } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** The base of all that can be pressed: it gives under the finger, unless motion is reduced. */
export function Touchable({
  className = '',
  role = 'button',
  ...props
}: PressableProps & { ref?: Ref<View> }): ReactElement {
  const give = useReducedMotion()
    ? ''
    : 'scale-100 transition-transform duration-150 active:scale-[0.97]';
  const state = props.disabled ? 'opacity-50' : 'active:opacity-80';
  return <Pressable role={role} className={`${give} ${state} ${className}`} {...props} />;
}
