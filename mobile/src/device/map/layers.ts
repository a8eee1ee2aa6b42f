import { BORDER } from '@kvadrat/core/geo';
import {
  divIcon,
  layerGroup,
  marker,
  polygon,
  tileLayer,
  type Layer,
  type Map as Leaflet,
  type Point as Pixel,
} from 'leaflet';

import type { MapMarker, PropertyMapProps } from './types';

// Leaflet takes strings as HTML, so text goes in through elements.
function element(className: string, text = ''): HTMLElement {
  return Object.assign(document.createElement('div'), { className, textContent: text });
}

export function groundLayer(tiles: PropertyMapProps['tiles']): Layer {
  if (tiles) return tileLayer(tiles.url, { attribution: element('', tiles.credit).innerHTML });
  const outline = BORDER.map(([lng = 0, lat = 0]) => ({ lat, lng }));
  return polygon(outline, {
    className: 'map-country',
    interactive: false,
    attribution: 'Natural Earth, GeoNames',
  });
}

const LETTER_WIDTH = 7;
const NAME_HEIGHT = 28;

/** Names come most important first, and one that would overlap an earlier one is left out. */
export function namesLayer(map: Leaflet, names: NonNullable<PropertyMapProps['names']>): Layer {
  const taken: { at: Pixel; reach: number }[] = [];
  const labels = names.flatMap((place) => {
    const at = map.latLngToLayerPoint(place);
    const reach = (place.name.length * LETTER_WIDTH) / 2 + 4;
    if (
      taken.some(
        (other) =>
          Math.abs(other.at.x - at.x) < other.reach + reach &&
          Math.abs(other.at.y - at.y) < NAME_HEIGHT,
      )
    )
      return [];
    taken.push({ at, reach });
    const html = element(place.isMajor ? 'map-name major' : 'map-name', place.name);
    html.ariaHidden = 'true';
    return marker(place, {
      icon: divIcon({ html, className: '', iconSize: [0, 0] }),
      interactive: false,
      keyboard: false,
      zIndexOffset: -1000,
    });
  });
  return layerGroup(labels);
}

export function markerLayer({ lat, lng, label, text, isSelected, onPress }: MapMarker): Layer {
  const html = text
    ? element(isSelected ? 'map-pill selected' : 'map-pill', text)
    : element('map-pin');
  Object.assign(html, { role: 'img', ariaLabel: label });
  const layer = marker(
    { lat, lng },
    {
      icon: divIcon({ html, className: '', iconSize: [26, 26] }),
      interactive: Boolean(onPress),
      keyboard: Boolean(onPress),
      zIndexOffset: isSelected || !text ? 1000 : 0,
    },
  );
  return layer.on('click', () => onPress?.()).on('keypress', () => onPress?.());
}
