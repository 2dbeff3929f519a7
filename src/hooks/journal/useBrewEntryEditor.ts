import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { applyEditDraft } from '../../../domain/journal/buildBrewEntry';
import type { BrewDraft, BrewEntry } from '../../../domain/journal/types';
import { useServices } from '../../context/ServicesContext';
import {
  useSnackbar,
  type SnackbarOptions,
} from '../../context/SnackbarContext';
import { useRequireSignIn } from '../auth/useRequireSignIn';
import { useBeanCatalog } from '../beans/useBeanCatalog';
import { useDiscardGuard } from '../forms/useDiscardGuard';
import { useBeanRating } from '../matching/useBeanRating';
import { useAction } from '../useAction';
import { useBrewForm, type BrewFormSource } from './useBrewForm';
import { useEntryWrites } from './useEntryWrites';
import { useSaveBrewEntry } from './useSaveBrewEntry';

export interface BrewEditorOptions extends BrewFormSource {
  /** A personal bean that was just created for this entry. */
  addedBeanId?: string;
}

export function useBrewEntryEditor(
  entries: BrewEntry[],
  { addedBeanId, ...source }: BrewEditorOptions,
) {
  const { t } = useTranslation('journal');
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { showSnackbar } = useSnackbar();
  const { beansById } = useBeanCatalog();
  const saveBrewEntry = useSaveBrewEntry();
  const { writeEntry } = useEntryWrites();
  const { form, selectBean, selectMethod, selectRecipe, buildDraft } =
    useBrewForm(entries, source);
  const { allowLeaving } = useDiscardGuard(
    Object.keys(form.formState.dirtyFields).length > 0,
  );
  const beanId = useWatch({ control: form.control, name: 'beanId' });
  const bean = beanId === null ? undefined : beansById.get(beanId);
  const isBeanUnrated = useBeanRating(beanId) === null;

  const selectAddedBean = useEffectEvent((id: string) =>
    selectBean(beansById.get(id)),
  );
  useEffect(() => {
    if (addedBeanId) {
      selectAddedBean(addedBeanId);
    }
  }, [addedBeanId]);

  function buildConfirmation(): SnackbarOptions {
    if (source.entry || !bean || !isBeanUnrated) {
      return { message: t('editor.saved') };
    }
    return {
      message: t('editor.savedUnrated', { beanName: bean.name }),
      action: {
        label: t('editor.rateBean'),
        onPress: () => navigation.navigate('Bean', { beanId: bean.id }),
      },
    };
  }

  const saveAction = useAction(
    async (draft: BrewDraft) => {
      await (source.entry
        ? writeEntry(applyEditDraft(source.entry, draft))
        : saveBrewEntry(draft));
      haptics.playFeedback('success');
      allowLeaving();
      navigation.goBack();
      showSnackbar(buildConfirmation());
    },
    { isErrorInline: true },
  );

  const saveValues = useRequireSignIn((_user, parsedValues: BrewDraft) => {
    const draft = buildDraft(parsedValues);
    return saveAction.run({ ...draft, beanName: bean?.name ?? draft.beanName });
  });

  return {
    form,
    bean,
    selectBean,
    selectMethod,
    selectRecipe,
    submitForm: form.handleSubmit(parsedValues => saveValues(parsedValues)),
    saveAction,
  };
}
