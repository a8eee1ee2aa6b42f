import { signOut, user as userSchema, type User } from '@kvadrat/core/accounts';
import { router } from 'expo-router';
import { create } from 'zustand';

import { call, connectSession, forgetCachedData } from '@/api';
import { crashReports } from '@/device/crash-reports';
import { tokenStore } from '@/device/token-store';
import { accountStorage } from '@/storage';

const USER_KEY = 'user';

interface Session {
  token: string;
  user: User;
}

/** Whose data the device holds. An expired session leaves it, so that the same person loses no work. */
function lastUser(): User | undefined {
  return userSchema.safeParse(JSON.parse(accountStorage.getString(USER_KEY) ?? 'null')).data;
}

function storedSession(): Session | null {
  const [token, user] = [tokenStore.read(), lastUser()];
  return token && user ? { token, user } : null;
}

const useSession = create<{ session: Session | null }>(() => ({ session: storedSession() }));
const cleanUps = new Set<() => unknown>();

export const useUser = (): User | null => useSession(({ session }) => session?.user ?? null);
export const sessionToken = (): string | null => useSession.getState().session?.token ?? null;

/** For a feature that keeps the account's data outside `accountStorage`, or in memory. */
export function onSignOut(cleanUp: () => unknown): void {
  cleanUps.add(cleanUp);
}

async function forgetAccount(): Promise<void> {
  await Promise.all([...cleanUps].map((cleanUp) => cleanUp()));
  accountStorage.clearAll();
}

async function dropSession(): Promise<void> {
  useSession.setState({ session: null });
  crashReports.identify(undefined);
  await tokenStore.clear();
}

export function rememberUser(user: User): void {
  accountStorage.set(USER_KEY, JSON.stringify(user));
  useSession.setState(({ session }) => ({ session: session && { ...session, user } }));
  crashReports.identify(user.id);
}

export async function beginSession(session: Session): Promise<void> {
  const previous = lastUser();
  if (previous && previous.id !== session.user.id) await forgetAccount();
  await tokenStore.write(session.token);
  useSession.setState({ session });
  rememberUser(session.user);
  void forgetCachedData();
}

/** Fails, and changes nothing, unless the server has ended the session too. */
export async function endSession(): Promise<void> {
  await call(signOut, {});
  await dropSession();
  await forgetAccount();
  void forgetCachedData();
}

connectSession({
  token: sessionToken,
  onRefused() {
    if (!sessionToken()) return;
    void dropSession();
    router.push('/sign-in');
  },
});
