import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { photosOf } from '../photos/web-files';
import type { UseFileDrop } from './types';

const EVENTS = ['dragover', 'dragleave', 'drop'] as const;

export const useFileDrop: UseFileDrop = (onDrop) => {
  const isFocused = useIsFocused();
  const [isHovering, setHovering] = useState(false);
  const follow = useEffectEvent((event: DragEvent) => {
    if (!isFocused || !event.dataTransfer?.types.includes('Files')) return;
    event.preventDefault();
    setHovering(event.type === 'dragover');
    if (event.type === 'drop') onDrop(photosOf(event.dataTransfer.files));
  });
  useEffect(() => {
    const listening = new AbortController();
    for (const name of EVENTS)
      window.addEventListener(name, (event) => follow(event), { signal: listening.signal });
    return () => listening.abort();
  }, []);
  return isHovering;
};
