import {
  createContext,
  use,
  useEffect,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View, type ScrollView } from 'react-native';

import { ScrollBody } from './Screen';

/** A form's wish to show one field. Each new object is a new wish. */
export interface FieldRequest {
  name?: string;
}

const Requested = createContext<(FieldRequest & { show: (spot: View) => void }) | null>(null);

/** The scrolling part of a form, which brings the requested `FieldSpot` into view. */
export function FormBody({
  request,
  children,
}: {
  request: FieldRequest | null;
  children: ReactNode;
}): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const requested = useMemo(
    () => ({
      ...request,
      show(spot: View) {
        if (content.current)
          spot.measureLayout(content.current, (_, y) => scroller.current?.scrollTo({ y }));
      },
    }),
    [request],
  );
  return (
    <ScrollBody ref={scroller}>
      <View ref={content} collapsable={false} className="gap-4">
        <Requested value={requested}>{children}</Requested>
      </View>
    </ScrollBody>
  );
}

export function FieldSpot({ name, children }: { name: string; children: ReactNode }): ReactElement {
  const requested = use(Requested);
  const spot = useRef<View>(null);
  useEffect(() => {
    if (requested?.name === name && spot.current) requested.show(spot.current);
  }, [requested, name]);
  return (
    <View ref={spot} collapsable={false}>
      {children}
    </View>
  );
}
