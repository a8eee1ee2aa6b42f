import type { Listing } from '@kvadrat/core/listings';
import type { ReactElement } from 'react';

import { useFavourite } from '@/features/listings';
import { Button } from '@/ui';

import { useStrings } from '../../strings';

export function VisitorActions({ listing }: { listing: Listing }): ReactElement {
  const t = useStrings();
  const { isFavourite, toggle } = useFavourite(listing.id);
  return (
    <Button
      className="flex-1"
      look={isFavourite ? 'secondary' : 'primary'}
      icon={isFavourite ? 'heart' : 'heart-outline'}
      label={t(isFavourite ? 'removeFavourite' : 'addFavourite')}
      onPress={toggle}
    />
  );
}
