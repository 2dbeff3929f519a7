import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getDeviceLocalDate } from '../../../domain/journal/buildBrewEntry';
import type { LocalDate } from '../../../domain/shared/localDate';

function subscribeToDateChanges(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleMidnightUpdate(): void {
    timer = setTimeout(handleChange, startOfTomorrow().getTime() - Date.now());
  }
  function handleChange(): void {
    clearTimeout(timer);
    scheduleMidnightUpdate();
    onChange();
  }
  scheduleMidnightUpdate();
  const subscription = AppState.addEventListener('change', handleChange);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Returns the device's date, which is read again at midnight and on return to the foreground. */
export function useToday(): LocalDate {
  return useSyncExternalStore(subscribeToDateChanges, () =>
    getDeviceLocalDate(Date.now()),
  );
}
