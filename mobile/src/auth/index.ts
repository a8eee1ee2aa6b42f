export { asMember, resumeAfterSignIn } from './asMember';
export {
  beginSession,
  endSession,
  onSignOut,
  rememberUser,
  sessionToken,
  useUser,
} from './session';
export { hasUnsentWork, watchUnsentWork } from './unsentWork';
