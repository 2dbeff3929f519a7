import {
  StackActions,
  useFocusEffect,
  useNavigation,
} from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import type { User } from '../../../domain/auth/types';
import {
  EMPTY_DRAFT_ANSWERS,
  isStepComplete,
  QUESTIONNAIRE_STEPS,
  type DraftAnswers,
  type QuestionnaireStep,
} from '../../../domain/matching/questionnaire';
import { tasteAnswersSchema } from '../../../domain/matching/schemas';
import type { TasteAnswers } from '../../../domain/matching/types';
import { useSnackbar } from '../../context/SnackbarContext';
import { useRequireSignIn } from '../auth/useRequireSignIn';
import { useUpdatePreferences } from '../auth/useUpdatePreferences';
import { useDiscardGuard } from '../forms/useDiscardGuard';
import { useSchemaForm } from '../forms/useSchemaForm';
import { useAction } from '../useAction';
import { useSaveTasteAnswers } from './useSaveTasteAnswers';

/** Runs all six steps or, with `editedStep`, edits that one answer of `savedAnswers`. */
export function useQuestionnaire(
  savedAnswers: TasteAnswers | null,
  editedStep?: QuestionnaireStep,
) {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const { showSnackbar } = useSnackbar();
  const saveTasteAnswers = useSaveTasteAnswers();
  const updatePreferences = useUpdatePreferences();
  const defaultValues: DraftAnswers = savedAnswers ?? EMPTY_DRAFT_ANSWERS;
  const form = useSchemaForm(tasteAnswersSchema, defaultValues);
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);
  const [step, setStep] = useState<QuestionnaireStep>(
    editedStep ?? QUESTIONNAIRE_STEPS[0],
  );

  const stepIndex = QUESTIONNAIRE_STEPS.indexOf(step);
  const previousStep = editedStep
    ? undefined
    : QUESTIONNAIRE_STEPS[stepIndex - 1];
  const nextStep = editedStep ? undefined : QUESTIONNAIRE_STEPS[stepIndex + 1];

  async function saveAndLeave(user: User, answers: TasteAnswers) {
    await saveTasteAnswers(user, answers);
    allowLeaving();
    if (editedStep) {
      navigation.goBack();
      showSnackbar({ message: t('saved') });
      return;
    }
    if (!user.tasteProfileOn) {
      await updatePreferences({ tasteProfileOn: true });
    }
    navigation.dispatch(StackActions.replace('TasteSummary'));
  }

  const saveAction = useAction((user: User) =>
    form.handleSubmit(answers => saveAndLeave(user, answers))(),
  );
  const submitAnswers = useRequireSignIn(saveAction.run);

  useFocusEffect(
    useCallback(() => {
      if (!previousStep || Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          setStep(previousStep);
          return true;
        },
      );
      return () => subscription.remove();
    }, [previousStep]),
  );

  const answers = form.watch();

  return {
    step,
    stepIndex,
    answers,
    isLastStep: nextStep === undefined,
    canAdvance: isStepComplete(step, answers),
    isSaving: saveAction.isRunning,
    changeAnswers: (changes: Partial<DraftAnswers>) =>
      form.setValues(changes, { shouldDirty: true }),
    goBack: previousStep ? () => setStep(previousStep) : navigation.goBack,
    goForward: nextStep ? () => setStep(nextStep) : submitAnswers,
  };
}
