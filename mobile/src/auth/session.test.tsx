import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { queryClient } from '@/api';
import { accountStorage } from '@/storage';

import { beginSession, useUser } from '.';

// The native side of the keychain; expo-secure-store's own checks run above it.
const mockKeychain = new Map();
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  getValueWithKeySync: () => null,
  setValueWithKeyAsync: async (value, key) => void mockKeychain.set(key, value),
}));
jest.mock('@bugsnag/expo', () => ({}));
afterAll(() => queryClient.clear());

const member = (email) => ({
  id: crypto.randomUUID(),
  email,
  display_name: '',
  role: 'member',
  is_operator: false,
  language: 'bs',
  credit_balance: 0,
  menu_usage: {},
  created_at: '2026-01-01T00:00:00.000Z',
});

function WhoIsIn() {
  return <Text>{useUser()?.email ?? 'guest'}</Text>;
}

test('the token is kept in the secure store, and nowhere else', async () => {
  render(<WhoIsIn />);
  expect(screen.getByText('guest')).toBeTruthy();
  await act(() => beginSession({ token: 'secret-token', user: member('a@example.com') }));

  expect(screen.getByText('a@example.com')).toBeTruthy();
  expect([...mockKeychain.values()]).toEqual(['secret-token']);
  expect(
    accountStorage
      .getAllKeys()
      .map((key) => accountStorage.getString(key))
      .join(),
  ).not.toContain('secret-token');
});

test("signing in again keeps one's own work, but never hands it to another account", async () => {
  const owner = member('b@example.com');
  await beginSession({ token: 'first', user: owner });
  accountStorage.set('work', 'half a listing');
  await beginSession({ token: 'second', user: owner });
  expect(accountStorage.getString('work')).toBe('half a listing');
  await beginSession({ token: 'third', user: member('c@example.com') });
  expect(accountStorage.getString('work')).toBeUndefined();
});
