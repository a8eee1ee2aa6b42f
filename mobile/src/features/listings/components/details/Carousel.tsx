import { PHOTO_ROOM_LABELS } from '@kvadrat/core/listings';
import { useRef, useState, type ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useLanguage } from '@/i18n';
import { Badge, IconButton } from '@/ui';

import type { ShownListing } from '../../shown';
import { useStrings } from '../../strings';
import { photoLabel } from '../../wording';
import { ListingPhoto } from '../ListingPhoto';

const HERO_SHAPE = 'aspect-[6/5] w-full sm:aspect-[3/2]';

interface Props {
  listing: ShownListing;
  onPress: (index: number) => void;
}

export function Carousel({ listing, onPress }: Props): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const animated = !useReducedMotion();
  const pager = useRef<ScrollView>(null);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [reached, setReached] = useState(0);
  const total = listing.photos.length;
  const index = Math.min(reached, total - 1);
  const room = listing.photo_rooms?.[index];
  const turnTo = (position: number): void =>
    pager.current?.scrollTo({ x: position * width, animated });

  return (
    <View
      className={`bg-line ${HERO_SHAPE}`}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent: { contentOffset } }) =>
          setReached(Math.max(Math.round(contentOffset.x / (width || 1)), 0))
        }
      >
        {listing.photos.map((_, position) => (
          <Pressable
            key={position}
            role="button"
            aria-label={photoLabel(listing, position, language)}
            aria-hidden={position !== index}
            tabIndex={position === index ? 0 : -1}
            onPress={() => onPress(position)}
            style={{ width, height }}
          >
            {/* Only the neighbours load, which spares a weak connection. */}
            {Math.abs(position - index) <= 1 && (
              <ListingPhoto listing={listing} index={position} className="flex-1" />
            )}
          </Pressable>
        ))}
      </ScrollView>
      <View
        aria-hidden
        className="absolute bottom-9 right-4 flex-row gap-2"
        style={{ pointerEvents: 'none' }}
      >
        {room && <Badge tone="photo" label={PHOTO_ROOM_LABELS[room][language]} />}
        {total > 0 && (
          <Badge tone="photo" icon="expand-outline" label={`${index + 1} / ${total}`} />
        )}
      </View>
      {index > 0 && (
        <View className="absolute left-3 top-1/2 -mt-7 hidden sm:flex">
          <IconButton
            onPhoto
            icon="chevron-back"
            label={t('previousPhoto')}
            onPress={() => turnTo(index - 1)}
          />
        </View>
      )}
      {index < total - 1 && (
        <View className="absolute right-3 top-1/2 -mt-7 hidden sm:flex">
          <IconButton
            onPhoto
            icon="chevron-forward"
            label={t('nextPhoto')}
            onPress={() => turnTo(index + 1)}
          />
        </View>
      )}
    </View>
  );
}
