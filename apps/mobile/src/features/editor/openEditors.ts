import { useEffect, useSyncExternalStore } from 'react';

// This is module state, like the router's, because deep links arrive outside the React tree.
let openEditorCount = 0;
const listeners = new Set<() => void>();

function changeOpenEditorCount(delta: number): void {
  openEditorCount += delta;
  listeners.forEach((listener) => listener());
}

function subscribeToOpenEditors(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function isEditorOpen(): boolean {
  return openEditorCount > 0;
}

export function useIsEditorOpen(): boolean {
  return useSyncExternalStore(subscribeToOpenEditors, isEditorOpen);
}

/**
 * Counts the calling component as an open editor while it is mounted. A 401, a deep link or a
 * notification tap would otherwise unmount it, and its input, without `UnsavedChangesGuard` asking.
 */
export function useRegisterOpenEditor(): void {
  useEffect(() => {
    changeOpenEditorCount(1);
    return () => changeOpenEditorCount(-1);
  }, []);
}
