import { useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/ui';

export interface DetailSection {
  key: string;
  /** Short, since it also names the section's link. */
  title: string;
  content: ReactNode;
  /** A button at the end of the title. */
  action?: ReactNode;
}

export interface SectionPlace {
  key: string;
  title: string;
  /** From the top of the detail view. */
  y: number;
}

interface Props {
  lead: ReactNode;
  sections: DetailSection[];
  onPlaced?: (places: SectionPlace[]) => void;
}

/** Titled sections under a lead, which says where each one starts. */
export function Sections({ lead, sections, onPlaced }: Props): ReactElement {
  const whole = useRef<View>(null);
  const parts = useRef(new Map<string, View | null>());

  // On the web a view that only moves has no layout event, so all are measured when the whole resizes.
  async function measure(): Promise<void> {
    const frame = whole.current;
    if (!frame || !onPlaced) return;
    const places = sections.map(
      ({ key, title }) =>
        new Promise<SectionPlace>((resolve) =>
          parts.current.get(key)?.measureLayout(frame, (_, y) => resolve({ key, title, y })),
        ),
    );
    onPlaced(await Promise.all(places));
  }

  return (
    <View ref={whole} onLayout={() => void measure()}>
      {lead}
      {sections.map(({ key, title, content, action }) => (
        <View
          key={key}
          ref={(view) => void parts.current.set(key, view)}
          collapsable={false}
          className="gap-1 px-4 pt-5"
        >
          <View className="min-h-11 flex-row items-center">
            <Text role="heading" variant="heading" className="flex-1">
              {title}
            </Text>
            {action}
          </View>
          {content}
        </View>
      ))}
    </View>
  );
}
