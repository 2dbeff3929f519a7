import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { GrinderField } from '../../components/brewing/GrinderField';
import { BrewerPicker } from '../../components/recipes/BrewerPicker';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Field } from '../../components/ui/Field';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Stack } from '../../components/ui/Stack';
import { useDiscardGuard } from '../../hooks/forms/useDiscardGuard';
import { useGearForm } from '../../hooks/recipes/useGearForm';

export function GearScreen() {
  const { t } = useTranslation('recipes');
  const navigation = useNavigation();
  const form = useGearForm(leaveScreen);
  const { allowLeaving } = useDiscardGuard(form.hasChanges);

  function leaveScreen(): void {
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      gap="lg"
      header={<ScreenHeader title={t('gear.title')} />}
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
