import { useRef, useState } from 'react';
import { useShowToast } from '@/ui/Toast';
import { getErrorMessage } from './errorMessages';

interface Action<Arguments extends unknown[]> {
  run: (...actionArguments: Arguments) => Promise<void>;
  isRunning: boolean;
}

/** Runs a user's action once at a time, so that a double tap acts once. By default a failure is a toast. */
export function useAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<void>,
  onError?: (error: unknown) => void,
): Action<Arguments> {
  const showToast = useShowToast();
  // State alone misses a second tap that arrives before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function run(...actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...actionArguments);
    } catch (error) {
      if (onError) onError(error);
      else showToast('error', getErrorMessage(error));
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return { run, isRunning };
}
