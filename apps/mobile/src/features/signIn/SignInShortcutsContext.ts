import { createContext, type ReactNode } from 'react';
import type { Session } from '@/store/sessionThunks';

export type RenderSignInShortcuts = (onVerified: (session: Session) => Promise<void>) => ReactNode;

/** Lets an entry point add its own ways of obtaining a session below the email form. */
export const SignInShortcutsContext = createContext<RenderSignInShortcuts>(() => null);
