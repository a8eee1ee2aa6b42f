import type { Listing } from '@kvadrat/core/listings';
import type { ReactElement } from 'react';

import { useFavourite } from '@/features/listings';
import { Button, IconButton } from '@/ui';

import { useStrings } from '../../strings';

interface Props {
  listing: Listing;
  onChooseDates: () => void;
}

export function VisitorActions({ listing, onChooseDates }: Props): ReactElement {
  const t = useStrings();
  const { isFavourite, toggle } = useFavourite(listing.id);
  const icon = isFavourite ? 'heart' : 'heart-outline';
  const label = t(isFavourite ? 'removeFavourite' : 'addFavourite');
  if (listing.deal === 'short_stay')
    return (
      <>
        <IconButton icon={icon} label={label} onPress={toggle} />
        <Button
          className="flex-1"
          icon="calendar-outline"
          label={t('chooseDates')}
          onPress={onChooseDates}
        />
      </>
    );
  return (
    <Button
      className="flex-1"
      look={isFavourite ? 'secondary' : 'primary'}
      icon={icon}
      label={label}
      onPress={toggle}
    />
  );
}
