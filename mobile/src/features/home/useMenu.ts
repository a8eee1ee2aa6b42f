import { byUsage, menuUsage, mergeUsage, syncMenuUsage, type MenuUsage } from '@kvadrat/core/menu';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { call } from '@/api';
import { sessionToken, useUser } from '@/auth';
import { accountStorage } from '@/storage';

import { MENU, type MenuItem } from './menu';

const USAGE_KEY = 'menu-usage';

function storedUsage(): MenuUsage {
  return menuUsage.safeParse(JSON.parse(accountStorage.getString(USAGE_KEY) ?? '{}')).data ?? {};
}

function store(usage: MenuUsage): void {
  accountStorage.set(USAGE_KEY, JSON.stringify(mergeUsage(storedUsage(), usage)));
}

/** A sync that fails loses nothing: the next one sends all the counts again. */
function sync(): void {
  const token = sessionToken();
  if (!token) return;
  call(syncMenuUsage, { body: { menu_usage: storedUsage() } }).then(
    ({ menu_usage }) => sessionToken() === token && store(menu_usage),
    () => undefined,
  );
}

/** The order is settled as the screen comes into view, so that it never shifts under a finger. */
export function useMenu(): { items: MenuItem[]; open: (item: MenuItem) => void } {
  const ofAccount = useUser()?.menu_usage;
  const [items, setItems] = useState(() =>
    byUsage(MENU, mergeUsage(ofAccount ?? {}, storedUsage())),
  );
  useEffect(() => ofAccount && store(ofAccount), [ofAccount]);
  useFocusEffect(useCallback(() => setItems(byUsage(MENU, storedUsage())), []));
  return {
    items,
    open({ key, link }) {
      store({ [key]: (storedUsage()[key] ?? 0) + 1 });
      sync();
      router.navigate(link);
    },
  };
}
