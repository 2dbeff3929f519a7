import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectSettings,
  settingsChanged,
  type Settings,
} from '../../store/settings/settingsSlice';

export function useSettings(): {
  settings: Settings;
  updateSettings(changes: Partial<Settings>): void;
} {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  return {
    settings,
    updateSettings: changes => dispatch(settingsChanged(changes)),
  };
}
