import type { Listing } from '@kvadrat/core/listings';
import { useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { photoLabel } from '@/features/listings';
import { useLanguage } from '@/i18n';
import { goBack } from '@/lib';
import { PALETTES } from '@/theme';
import { IconButton, Text } from '@/ui';

import { useStrings } from '../../strings';
import { RoutedListing } from '../RoutedListing';
import { STEP_ZOOM, ZoomPager } from './ZoomPager';

function Gallery({ listing }: { listing: Listing }): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const { top, bottom } = useSafeAreaInsets();
  const { photo } = useLocalSearchParams<{ photo?: string }>();
  const [asked, setAsked] = useState((Number.parseInt(photo ?? '') || 1) - 1);
  const [zoom, setZoom] = useState(1);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const last = listing.photos.length - 1;
  const index = Math.min(Math.max(asked, 0), last);
  const labelOf = (position: number): string => photoLabel(listing, position, language);
  const turnTo = (position: number): void => {
    setAsked(position);
    setZoom(1);
  };
  return (
    <View
      role="main"
      className="flex-1"
      style={{ backgroundColor: PALETTES.dark.page, paddingTop: top, paddingBottom: bottom }}
    >
      <StatusBar style="light" />
      <View className="flex-row items-center gap-2 p-2">
        <IconButton onPhoto icon="close" label={t('close')} onPress={goBack} />
        <Text
          role="heading"
          aria-live="polite"
          variant="strong"
          colour="on-fill"
          className="flex-1"
        >
          {labelOf(index)}
        </Text>
      </View>
      <View
        className="flex-1 overflow-hidden"
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        {width > 0 && (
          <ZoomPager
            photos={listing.photos}
            altOf={labelOf}
            width={width}
            height={height}
            index={index}
            onIndex={turnTo}
            zoom={zoom}
            onZoom={setZoom}
          />
        )}
      </View>
      <View className="flex-row justify-center gap-8 p-3">
        <IconButton
          onPhoto
          icon="chevron-back"
          label={t('previous')}
          disabled={index === 0}
          onPress={() => turnTo(index - 1)}
        />
        <IconButton
          onPhoto
          icon={zoom > 1 ? 'contract-outline' : 'expand-outline'}
          label={t(zoom > 1 ? 'zoomOut' : 'zoomIn')}
          onPress={() => setZoom(zoom > 1 ? 1 : STEP_ZOOM)}
        />
        <IconButton
          onPhoto
          icon="chevron-forward"
          label={t('next')}
          disabled={index === last}
          onPress={() => turnTo(index + 1)}
        />
      </View>
    </View>
  );
}

export function GalleryScreen(): ReactElement {
  return <RoutedListing>{(listing) => <Gallery listing={listing} />}</RoutedListing>;
}
