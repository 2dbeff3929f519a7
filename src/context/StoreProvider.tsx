import { useEffect, useState, type PropsWithChildren } from 'react';
import { Provider } from 'react-redux';
import { startStore, type AppStore } from '../store/startStore';
import { useServices } from './ServicesContext';

/** Renders `children` once the stored state is restored. A failed read goes to the error boundary. */
export function StoreProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [startup, setStartup] = useState<{ store?: AppStore; error?: unknown }>(
    {},
  );

  useEffect(() => {
    const stopFunctionPromise = startStore(services).then(
      ({ store, stopStore }) => {
        setStartup({ store });
        return stopStore;
      },
      error => setStartup({ error }),
    );
    return () => {
      stopFunctionPromise.then(stopStore => stopStore?.());
    };
  }, [services]);

  if (startup.error) {
    throw startup.error;
  }
  return startup.store && <Provider store={startup.store}>{children}</Provider>;
}
