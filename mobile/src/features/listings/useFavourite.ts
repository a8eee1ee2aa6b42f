import type { Page } from '@kvadrat/core/api';
import {
  addFavourite,
  listFavouriteIds,
  listFavourites,
  removeFavourite,
} from '@kvadrat/core/listings';
import { useMutation, useQuery } from '@tanstack/react-query';

import { call, queryClient, queryOf, refresh } from '@/api';
import { asMember, useUser } from '@/auth';
import { showFailure } from '@/ui';

const FAVOURITE_IDS = queryOf(listFavouriteIds, {});
const CHANGES = { mutationKey: ['favourites'] };

interface Wish {
  id: string;
  isWanted: boolean;
}

function show({ id, isWanted }: Wish): void {
  queryClient.setQueryData<Page<string>>(FAVOURITE_IDS.queryKey, (page) => {
    const others = page?.items.filter((each) => each !== id) ?? [];
    return { items: isWanted ? [id, ...others] : others, next_cursor: null };
  });
}

/** The heart changes at once, and changes back if the server refuses. A guest signs in first. */
export function useFavourite(id: string): { isFavourite: boolean; toggle: () => void } {
  const isMember = useUser() !== null;
  const { data } = useQuery({
    ...FAVOURITE_IDS,
    enabled: isMember,
    // Every card asks, so without this each one that scrolls into view would fetch the list.
    staleTime: 60_000,
    select: ({ items }) => items.includes(id),
  });
  const { mutate } = useMutation({
    ...CHANGES,
    // Quick presses reach the server in order.
    scope: { id: 'favourites' },
    mutationFn: (wish: Wish) =>
      call(wish.isWanted ? addFavourite : removeFavourite, { params: { id: wish.id } }),
    async onMutate(wish) {
      await queryClient.cancelQueries({ queryKey: FAVOURITE_IDS.queryKey });
      show(wish);
    },
    onError(error, wish) {
      show({ ...wish, isWanted: !wish.isWanted });
      showFailure(error);
    },
    onSettled() {
      const isLast = queryClient.isMutating(CHANGES) === 1;
      if (isLast) void refresh(listFavouriteIds, listFavourites);
    },
  });
  const isFavourite = isMember && data === true;
  return { isFavourite, toggle: () => asMember(() => mutate({ id, isWanted: !isFavourite })) };
}
