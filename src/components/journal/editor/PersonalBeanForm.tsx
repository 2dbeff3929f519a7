import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_TITLE_LENGTH } from '../../../../domain/shared/limits';
import {
  usePersonalBeanEditor,
  type PersonalBeanEditorOptions,
} from '../../../hooks/journal/usePersonalBeanEditor';
import { BeanArtwork } from '../../beans/BeanArtwork';
import { FormTextField } from '../../forms/FormTextField';
import { ErrorBanner } from '../../shell/ErrorBanner';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { PersonalBeanTraitFields } from './PersonalBeanTraitFields';

export function PersonalBeanForm(options: PersonalBeanEditorOptions) {
  const { t } = useTranslation(['journal', 'common']);
  const { form, saveAction, submitForm } = usePersonalBeanEditor(options);
  const { control } = form;
  const [name, roasterName, notes] = useWatch({
    control,
    name: ['name', 'roasterName', 'notes'],
  });

  return (
    <Screen
      header={
        <ScreenHeader
          title={
            options.bean
              ? t('personalBean.editTitle')
              : t('personalBean.addTitle')
          }
          navigationIcon="close"
        />
      }
      footer={
        <>
          <ErrorBanner message={saveAction.errorMessage} />
          <Button
            label={t('common:save')}
            isBusy={saveAction.isRunning}
            onPress={submitForm}
          />
        </>
      }
    >
      <Card tone="primary" isHero padding="lg">
        <Row gap="lg">
          <BeanArtwork
            bean={{ name, roasterName: roasterName || null, notes }}
            width={60}
          />
          <AppText>{t('personalBean.intro')}</AppText>
        </Row>
      </Card>
      <FormTextField
        control={control}
        name="name"
        label={t('personalBean.name')}
        autoCapitalize="words"
        characterLimit={MAX_TITLE_LENGTH}
      />
      <FormTextField
        control={control}
        name="roasterName"
        label={t('personalBean.roaster')}
        placeholder={t('editor.optional')}
        autoCapitalize="words"
        characterLimit={MAX_TITLE_LENGTH}
      />
      <PersonalBeanTraitFields form={form} />
    </Screen>
  );
}
