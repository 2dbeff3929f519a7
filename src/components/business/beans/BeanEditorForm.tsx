import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_TITLE_LENGTH } from '../../../../domain/shared/limits';
import { useBeanLabels } from '../../../hooks/beans/useBeanLabels';
import {
  useBeanEditor,
  type BeanEditorOptions,
} from '../../../hooks/business/useBeanEditor';
import { joinDetails } from '../../../utils/joinDetails';
import { BeanArtwork } from '../../beans/BeanArtwork';
import { FormScreen } from '../../forms/FormScreen';
import { FormTextField } from '../../forms/FormTextField';
import { RelatedTermsField } from '../../glossary/RelatedTermsField';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { TitleBlock } from '../../ui/TitleBlock';
import { BeanNotesField } from './BeanNotesField';
import { BeanOriginFields } from './BeanOriginFields';
import { BeanTasteFields } from './BeanTasteFields';

export function BeanEditorForm(options: BeanEditorOptions) {
  const { t } = useTranslation(['business', 'venues']);
  const { describeBean } = useBeanLabels();
  const { form, submission, previewBean, duplicate, pickExistingBean } =
    useBeanEditor(options);
  const nameProps = {
    control: form.control,
    autoCapitalize: 'words',
    characterLimit: MAX_TITLE_LENGTH,
  } as const;

  return (
    <FormScreen
      title={t(options.bean ? 'bean.edit' : 'bean.add')}
      subtitle={options.venue.name}
      submission={submission}
    >
      <Card tone="primary" isHero padding="lg">
        <Row gap="lg">
          <BeanArtwork bean={previewBean} width={60} />
          <AppText>{t('bean.intro')}</AppText>
        </Row>
      </Card>
      <FormTextField
        {...nameProps}
        name="name"
        label={t('venues:fields.name')}
      />
      <FormTextField
        {...nameProps}
        name="roasterName"
        label={t('venues:kinds.roaster')}
      />
      {duplicate && (
        <Card tone="secondary">
          <AppText variant="labelLarge" aria-live="polite">
            {t('bean.duplicate')}
          </AppText>
          <Row gap="md">
            <BeanArtwork bean={duplicate} width={36} />
            <TitleBlock
              title={duplicate.name}
              subtitle={joinDetails(
                duplicate.roasterName,
                describeBean(duplicate),
              )}
            />
          </Row>
          <Button
            variant="outlined"
            size="small"
            label={t('bean.useExisting')}
            onPress={() => pickExistingBean(duplicate)}
          />
        </Card>
      )}
      <BeanOriginFields form={form} />
      <BeanNotesField form={form} />
      <BeanTasteFields form={form} />
      <Controller
        control={form.control}
        name="glossaryTermIds"
        render={({ field, fieldState }) => (
          <RelatedTermsField
            slugs={field.value}
            onChange={field.onChange}
            error={fieldState.error}
          />
        )}
      />
    </FormScreen>
  );
}
