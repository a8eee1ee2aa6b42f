import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { keptFiles } from '@/device/kept-files';

import type { DraftPhoto } from '../drafts/draft';

/** Where to draw each photo from: the device's own copy if there is one, which costs no traffic. */
export function usePhotoAddresses(photos: DraftPhoto[]): (string | undefined)[] {
  const files = photos
    .flatMap(({ file, form }) => (file && form === 'prepared' ? [file] : []))
    .sort();
  const { data: kept } = useQuery({
    queryKey: ['kept-files', files],
    queryFn: async () =>
      new Map(
        await Promise.all(files.map(async (file) => [file, await keptFiles.uriOf(file)] as const)),
      ),
    networkMode: 'always',
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { isPassing: true },
  });
  return photos.map(({ file, url }) => {
    const uri = file ? kept?.get(file) : null;
    return uri === null ? url : uri;
  });
}
