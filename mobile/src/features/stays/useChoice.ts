import type { StayDates } from '@kvadrat/core/stays';
import { useSyncExternalStore } from 'react';

export interface Choice extends Partial<StayDates> {
  guests: number;
  isQuoting: boolean;
}

const NOTHING_YET: Choice = { guests: 1, isQuoting: false };

// Kept outside the page, which loads afresh when a visitor signs in to send the request.
const choices = new Map<string, Choice>();
const listeners = new Set<() => void>();

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** What a guest has chosen so far in one place's calendar. */
export function useChoice(listingId: string): [Choice, (changes: Partial<Choice>) => void] {
  const read = (): Choice => choices.get(listingId) ?? NOTHING_YET;
  function change(changes: Partial<Choice>): void {
    choices.set(listingId, { ...read(), ...changes });
    listeners.forEach((listener) => listener());
  }
  return [useSyncExternalStore(subscribe, read), change];
}
