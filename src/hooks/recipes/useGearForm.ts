import { difference, union, xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { User, UserPreferences } from '../../../domain/auth/types';
import type { Brewer } from '../../../domain/brewing/brewers';
import { useSnackbar } from '../../context/SnackbarContext';
import { useRequireSignIn } from '../auth/useRequireSignIn';
import { useSession } from '../auth/useSession';
import { useUpdatePreferences } from '../auth/useUpdatePreferences';
import { useAction } from '../useAction';

type GearFields = Pick<UserPreferences, 'gear' | 'grinder'>;

export function useGearForm(onSaved?: () => void) {
  const { t } = useTranslation('recipes');
  const { user } = useSession();
  const { showSnackbar } = useSnackbar();
  const updatePreferences = useUpdatePreferences();
  const [changes, setChanges] = useState<Partial<GearFields>>({});
  const savedFields: GearFields = {
    gear: user?.gear ?? [],
    grinder: user?.grinder ?? null,
  };
  const fields = { ...savedFields, ...changes };

  const saveAction = useAction(async ({ gear }: User, shownGear: Brewer[]) => {
    // A guest has not seen the gear of the account that they sign in to, so it is kept.
    const unseenGear = difference(gear, shownGear);
    await updatePreferences({
      ...changes,
      ...(changes.gear && { gear: union(unseenGear, changes.gear) }),
    });
    setChanges({});
    showSnackbar({ message: t('gear.saved') });
    onSaved?.();
  });
  const saveAsUser = useRequireSignIn(saveAction.run);

  return {
    ...fields,
    hasChanges:
      xor(fields.gear, savedFields.gear).length > 0 ||
      fields.grinder !== savedFields.grinder,
    isSaving: saveAction.isRunning,
    toggleBrewer: (brewer: Brewer) =>
      setChanges({ ...changes, gear: xor(fields.gear, [brewer]) }),
    selectGrinder: (grinder: string | null) =>
      setChanges({ ...changes, grinder }),
    saveGear: () => saveAsUser(savedFields.gear),
  };
}
