import { router } from 'expo-router';

import { sessionToken } from './session';

let waiting: (() => void) | null = null;

/** Does `action` now, or for a guest as soon as they have signed in. */
export function asMember(action: () => void = () => undefined): void {
  if (sessionToken()) return action();
  waiting = action;
  router.push('/sign-in');
}

/** Call as the sign-in screen closes, whether or not it succeeded. */
export function resumeAfterSignIn(): void {
  const action = waiting;
  waiting = null;
  if (sessionToken()) action?.();
}
