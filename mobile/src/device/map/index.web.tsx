import { lazy, Suspense, type ReactElement } from 'react';

import type { PropertyMapProps } from './types';

const LeafletMap = lazy(() => import('./LeafletMap'));

export function DeviceMap(props: PropertyMapProps): ReactElement {
  return (
    <Suspense>
      <LeafletMap {...props} />
    </Suspense>
  );
}
