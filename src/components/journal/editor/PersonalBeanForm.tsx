import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_TITLE_LENGTH } from '../../../../domain/shared/limits';
import {
  usePersonalBeanEditor,
  type PersonalBeanEditorOptions,
} from '../../../hooks/journal/usePersonalBeanEditor';
import { BeanArtwork } from '../../beans/BeanArtwork';
import { FormScreen } from '../../forms/FormScreen';
import { FormTextField } from '../../forms/FormTextField';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { PersonalBeanTraitFields } from './PersonalBeanTraitFields';

export function PersonalBeanForm(options: PersonalBeanEditorOptions) {
  const { t } = useTranslation('journal');
  const { form, submission } = usePersonalBeanEditor(options);
  const { control } = form;
  const [name, roasterName, notes] = useWatch({
    control,
    name: ['name', 'roasterName', 'notes'],
  });

  return (
    <FormScreen
      title={t(
        options.bean ? 'personalBean.editTitle' : 'personalBean.addTitle',
      )}
      submission={submission}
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
    </FormScreen>
  );
}
