import type { ReactElement } from 'react';

import { Photo } from '@/ui';

import type { ShownListing } from '../shown';

/** One of a listing's photos, blurred until it has loaded. */
export function ListingPhoto({
  listing,
  index = 0,
  className,
}: {
  listing: ShownListing;
  index?: number;
  className: string;
}): ReactElement {
  const blurhash = listing.photo_blurhashes?.[index];
  return (
    <Photo
      url={listing.photos[index] ?? ''}
      alt=""
      placeholder={blurhash ? { blurhash } : undefined}
      className={className}
    />
  );
}
