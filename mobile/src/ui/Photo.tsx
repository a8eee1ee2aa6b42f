import { atSize, type PhotoSize } from '@kvadrat/core/media';
import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { absoluteUrl } from '@/api';

interface Props extends Pick<ImageProps, 'contentFit' | 'placeholder' | 'priority'> {
  /** A media address from the server, or a file on this device. */
  url: string;
  /** Empty when the text beside it says the same. */
  alt: string;
  size?: PhotoSize;
  className?: string;
}

export function Photo({
  url,
  alt,
  size = 'medium',
  className = '',
  ...image
}: Props): ReactElement {
  const uri = url.startsWith('/') ? absoluteUrl(atSize(url, size)) : url;
  return (
    <View aria-hidden={!alt} className={`overflow-hidden bg-well ${className}`}>
      <Image
        source={{ uri }}
        recyclingKey={uri}
        alt={alt}
        accessibilityLabel={alt}
        style={StyleSheet.absoluteFill}
        {...image}
      />
    </View>
  );
}
