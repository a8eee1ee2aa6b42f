import 'leaflet/dist/leaflet.css';
import './map.css';

import { METRES_PER_DEGREE } from '@kvadrat/core/geo';
import {
  circle,
  control,
  layerGroup,
  map as createMap,
  type Layer,
  type Map as Leaflet,
} from 'leaflet';
import { useCallback, useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { currentLanguage } from '@/i18n';

import { groundLayer, markerLayer, namesLayer } from './layers';
import type { PropertyMapProps } from './types';

const TILE_PIXELS = 256;
const ZOOM_TITLES = {
  bs: { zoomInTitle: 'Približi', zoomOutTitle: 'Udalji' },
  en: { zoomInTitle: 'Zoom in', zoomOutTitle: 'Zoom out' },
};

function zoomFor(map: Leaflet, lat: number, spanMetres: number): number {
  const worldMetres = 360 * METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
  return Math.log2(((map.getSize().y || TILE_PIXELS) * worldMetres) / (TILE_PIXELS * spanMetres));
}

function show(map: Leaflet, layer: Layer): () => void {
  layer.addTo(map);
  return () => void layer.remove();
}

export default function LeafletMap({
  label,
  view,
  markers,
  area,
  isStill,
  tiles,
  names,
  onPress,
  onMoved,
}: PropertyMapProps): ReactElement {
  const [map, setMap] = useState<Leaflet | null>(null);
  const [zoom, setZoom] = useState(0);

  const mount = useCallback(
    (container: HTMLDivElement) => {
      const moves = !isStill;
      const created = createMap(container, {
        minZoom: 6,
        maxZoom: 18,
        zoomSnap: 0.25,
        zoomAnimation: false,
        zoomControl: false,
        dragging: moves,
        keyboard: moves,
        scrollWheelZoom: moves,
        touchZoom: moves,
        doubleClickZoom: false,
        trackResize: false,
      });
      created.attributionControl.setPrefix(false);
      if (moves) control.zoom(ZOOM_TITLES[currentLanguage()]).addTo(created);
      control.scale({ imperial: false }).addTo(created);
      const resizing = new ResizeObserver(
        () => container.clientHeight > 0 && created.invalidateSize(),
      );
      resizing.observe(container);
      setMap(created);
      return () => {
        resizing.disconnect();
        created.remove();
      };
    },
    [isStill],
  );

  const reportPress = useEffectEvent(({ lat, lng }: { lat: number; lng: number }) =>
    onPress?.({ lat, lng }),
  );
  const reportMove = useEffectEvent((moved: Leaflet) => {
    const edges = moved.getBounds();
    setZoom(moved.getZoom());
    onMoved?.({
      west: edges.getWest(),
      south: edges.getSouth(),
      east: edges.getEast(),
      north: edges.getNorth(),
    });
  });
  useEffect(() => {
    map?.on('click', ({ latlng }) => reportPress(latlng.wrap()));
    map?.on('moveend', () => reportMove(map));
    // Without a pointer: arrows move the map, and Enter presses its middle.
    map?.on('keypress', ({ originalEvent: { key, target } }) => {
      if (key === 'Enter' && target === map.getContainer()) reportPress(map.getCenter());
    });
  }, [map]);

  const { lat, lng } = view.centre;
  useEffect(
    () => void map?.setView({ lat, lng }, zoomFor(map, lat, view.spanMetres), { animate: false }),
    [map, lat, lng, view.spanMetres],
  );

  useEffect(() => (map ? show(map, groundLayer(tiles)) : undefined), [map, tiles]);
  useEffect(
    () => (map && names ? show(map, namesLayer(map, names)) : undefined),
    [map, names, zoom],
  );
  useEffect(
    () => (map && markers ? show(map, layerGroup(markers.map(markerLayer))) : undefined),
    [map, markers],
  );
  useEffect(() => {
    if (!map || !area) return undefined;
    return show(
      map,
      circle(area.centre, { radius: area.radiusMetres, className: 'map-area', interactive: false }),
    );
  }, [map, area, tiles]);

  return <div ref={mount} role="group" aria-label={label} className="property-map" />;
}
