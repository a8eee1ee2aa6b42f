import { createContext, use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** A form's wish to show one field. Each new object is a new wish. */
export interface FieldRequest {
  name: string;
  show: (spot: View) => void;
}

export const RequestedField = createContext<FieldRequest | null>(null);

/** Marks where a field stands, so that the form around it can scroll there. */
export function FieldSpot({ name, children }: { name: string; children: ReactNode }): ReactElement {
  const request = use(RequestedField);
  const spot = useRef<View>(null);
  useEffect(() => {
    if (request?.name === name && spot.current) request.show(spot.current);
  }, [request, name]);
  return (
    <View ref={spot} collapsable={false}>
      {children}
    </View>
  );
}
