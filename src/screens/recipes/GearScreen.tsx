import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { GrinderField } from '../../components/brewing/GrinderField';
import { BrewerPicker } from '../../components/recipes/BrewerPicker';
import { GearSkeleton } from '../../components/recipes/GearSkeleton';
import { ResourceView } from '../../components/shell/ResourceView';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Field } from '../../components/ui/Field';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Stack } from '../../components/ui/Stack';
import { useSession } from '../../hooks/auth/useSession';
import { useDiscardGuard } from '../../hooks/forms/useDiscardGuard';
import { useGearForm } from '../../hooks/recipes/useGearForm';

export function GearScreen() {
  const { t } = useTranslation('recipes');
  const navigation = useNavigation();
  const { userId, user, userResource } = useSession();
  const form = useGearForm(leaveScreen);
  const { allowLeaving } = useDiscardGuard(form.hasChanges);
  const header = <ScreenHeader title={t('gear.title')} />;

  function leaveScreen(): void {
    allowLeaving();
    navigation.goBack();
  }

  if (userId !== null && !user) {
    return (
      <Screen header={header}>
        <ResourceView resource={userResource} skeleton={<GearSkeleton />}>
          {() => null}
        </ResourceView>
      </Screen>
    );
  }
  return (
    <Screen
      gap="lg"
      header={header}
      footer={
        <Button
          label={t('gear.save')}
          isBusy={form.isSaving}
          onPress={form.saveGear}
        />
      }
    >
      <Stack gap="xs">
        <AppText variant="headlineSmall" role="heading">
          {t('gear.question')}
        </AppText>
        <AppText isMuted>{t('gear.explanation')}</AppText>
      </Stack>
      <GrinderField value={form.grinder} onChange={form.selectGrinder} />
      <Field label={t('fields.gear')}>
        <BrewerPicker
          selectedBrewers={form.gear}
          onToggle={form.toggleBrewer}
          isGrid
        />
      </Field>
    </Screen>
  );
}
