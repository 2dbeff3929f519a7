import { useUpdatePreferences } from '../auth/useUpdatePreferences';
import { useAction } from '../useAction';

export function useSetTasteProfileOn(): (
  tasteProfileOn: boolean,
) => Promise<void> {
  const updatePreferences = useUpdatePreferences();
  return useAction((tasteProfileOn: boolean) =>
    updatePreferences({ tasteProfileOn }),
  ).run;
}
