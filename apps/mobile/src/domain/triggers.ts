import type { Flare } from './records';

const STANDARD_TRIGGERS = [
  'alcohol',
  'red meat',
  'seafood',
  'sugary drinks',
  'dehydration',
  'missed medicine',
  'new medicine',
  'injury',
  'illness',
];

const MAX_CUSTOM_SUGGESTIONS = 10;

/** Returns the standard triggers, then the most recent custom ones. `flares` is newest first. */
export function listTriggerSuggestions(flares: readonly Pick<Flare, 'triggers'>[]): string[] {
  const triggers = new Set([...STANDARD_TRIGGERS, ...flares.flatMap((flare) => flare.triggers)]);
  return [...triggers].slice(0, STANDARD_TRIGGERS.length + MAX_CUSTOM_SUGGESTIONS);
}

/** Adds the comma-separated triggers of `typedText`, in lower case, so that repeats match. */
export function addTypedTriggers(triggers: readonly string[], typedText: string): string[] {
  const typedTriggers = typedText
    .split(',')
    .map((text) => text.trim().replace(/\s+/g, ' ').toLowerCase())
    .filter((text) => text !== '');
  return [...new Set([...triggers, ...typedTriggers])];
}
