import { createContext, type PropsWithChildren, useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { useServices } from '@/services/ServicesContext';
import { type OpenedStore, openStore } from '@/store/openStore';
import { startBackgroundWork } from '@/sync/startBackgroundWork';

interface StorageRecovery {
  retryRead: () => Promise<void>;
  resetStorage: () => Promise<void>;
}

/** The ways out of unreadable storage, or null while storage is readable. */
export const StorageRecoveryContext = createContext<StorageRecovery | null>(null);

/** Opens the store, runs its background work, and renders `children` once it is loaded. */
export function StoreProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [openedStore, setOpenedStore] = useState<OpenedStore | null>(null);

  useEffect(() => {
    void openStore(services).then(setOpenedStore);
  }, [services]);

  useEffect(() => {
    if (openedStore?.isReadable) return startBackgroundWork(openedStore.store, services);
  }, [openedStore, services]);

  if (!openedStore) return null;

  const retryRead = async () => setOpenedStore(await openStore(services));
  const resetStorage = () => openedStore.removeUnreadableData().then(retryRead);

  return (
    <Provider store={openedStore.store}>
      <StorageRecoveryContext value={openedStore.isReadable ? null : { retryRead, resetStorage }}>
        {children}
      </StorageRecoveryContext>
    </Provider>
  );
}
