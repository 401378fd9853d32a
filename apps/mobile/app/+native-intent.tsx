import { isEditorOpen } from '@/features/editor/openEditors';

/** Drops a deep link while an editor is open: a link to a tab pops screens without `beforeRemove`. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  return !initial && isEditorOpen() ? null : path;
}
