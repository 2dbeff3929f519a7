import { useTranslation } from 'react-i18next';
import { useSession } from '../../hooks/auth/useSession';
import { useGearForm } from '../../hooks/recipes/useGearForm';
import { GrinderField } from '../brewing/GrinderField';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Stack } from '../ui/Stack';
import { BrewerPicker } from './BrewerPicker';

/** Asks a guest, or a user without gear, for their gear. Renders nothing for other users. */
export function GearPrompt() {
  const { t } = useTranslation('recipes');
  const { userId, user } = useSession();
  const form = useGearForm();

  if (userId !== null && user?.gear.length !== 0) {
    return null;
  }
  return (
    <Card tone="neutral" isHero>
      <Stack gap="xs">
        <AppText variant="titleLarge" role="heading">
          {t('gear.question')}
        </AppText>
        <AppText isMuted>{t('gear.explanation')}</AppText>
      </Stack>
      <BrewerPicker selectedBrewers={form.gear} onToggle={form.toggleBrewer} />
      {form.gear.length > 0 && (
        <>
          <GrinderField value={form.grinder} onChange={form.selectGrinder} />
          <Button
            label={t('gear.save')}
            isBusy={form.isSaving}
            onPress={form.saveGear}
          />
        </>
      )}
    </Card>
  );
}
