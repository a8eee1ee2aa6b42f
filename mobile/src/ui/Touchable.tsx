import type { KeyboardEvent, ReactElement, Ref } from 'react';
import { Platform, Pressable, type PressableProps, type View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const TOGGLES: (string | undefined)[] = ['radio', 'checkbox', 'switch', 'tab'];

/** On the web, React Native answers Space only for buttons. */
function pressOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ') return;
  event.preventDefault();
  event.currentTarget.click();
}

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
  const keys = Platform.OS === 'web' && TOGGLES.includes(role) ? { onKeyDown: pressOnSpace } : {};
  return <Pressable {...keys} role={role} className={`${give} ${state} ${className}`} {...props} />;
}
