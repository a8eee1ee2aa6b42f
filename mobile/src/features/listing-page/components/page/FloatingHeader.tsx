import type { Listing } from '@kvadrat/core/listings';
import { shortPlaceName } from '@kvadrat/core/places';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { shareListing, type SectionPlace } from '@/features/listings';
import { goBack } from '@/lib';
import { IconButton, Text, Touchable } from '@/ui';

import { useStrings } from '../../strings';

/** The bar and the section links together. */
export const SOLID_HEADER_HEIGHT = 100;

interface Props {
  listing: Listing;
  top: number;
  isSolid: boolean;
  sections: SectionPlace[];
  currentKey?: string;
  onJump: (section: SectionPlace) => void;
}

/** Floats over the photo, then turns solid and links to the sections. */
export function FloatingHeader({
  listing,
  top,
  isSolid,
  sections,
  currentKey,
  onJump,
}: Props): ReactElement {
  const t = useStrings();
  return (
    <View
      className={`absolute inset-x-0 top-0 z-10 ${isSolid ? 'border-b border-line bg-surface' : ''}`}
      style={{ paddingTop: top, pointerEvents: 'box-none' }}
    >
      <View className="h-14 flex-row items-center gap-1 px-2">
        <IconButton onPhoto={!isSolid} icon="chevron-back" label={t('back')} onPress={goBack} />
        <Text variant="strong" numberOfLines={1} className="flex-1">
          {isSolid && shortPlaceName(listing.place)}
        </Text>
        <IconButton
          onPhoto={!isSolid}
          icon="share-outline"
          label={t('share')}
          onPress={() => void shareListing(listing)}
        />
      </View>
      {isSolid && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="px-2"
        >
          {sections.map((section) => {
            const isCurrent = section.key === currentKey;
            return (
              <Touchable
                key={section.key}
                role="link"
                onPress={() => onJump(section)}
                className={`h-11 justify-center border-b-2 px-2.5 ${isCurrent ? 'border-action' : 'border-transparent'}`}
              >
                <Text variant="label" colour={isCurrent ? 'action-ink' : 'ink-soft'}>
                  {section.title}
                </Text>
              </Touchable>
            );
          })}
        </ScrollView>
      )}
    </View>
  );
}
