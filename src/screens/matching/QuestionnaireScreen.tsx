import { useState } from 'react';
import { QUESTIONNAIRE_STEPS } from '../../../domain/matching/questionnaire';
import { QuestionnaireForm } from '../../components/matching/QuestionnaireForm';
import { QuestionnaireSkeleton } from '../../components/matching/QuestionnaireSkeleton';
import { ResourceView } from '../../components/shell/ResourceView';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useTasteAnswers } from '../../hooks/matching/useTasteAnswers';
import type { ScreenProps } from '../../navigation/types';

export function QuestionnaireScreen({ route }: ScreenProps<'Questionnaire'>) {
  const resource = useTasteAnswers();
  // Set once: a guest's sign-in reloads the answers, which must not unmount the form.
  const [savedAnswers, setSavedAnswers] = useState(resource.data);
  if (savedAnswers === undefined && resource.data !== undefined) {
    setSavedAnswers(resource.data);
  }

  if (savedAnswers === undefined) {
    return (
      <Screen header={<ScreenHeader />}>
        <ResourceView resource={resource} skeleton={<QuestionnaireSkeleton />}>
          {() => null}
        </ResourceView>
      </Screen>
    );
  }
  const requestedStep = QUESTIONNAIRE_STEPS.find(
    step => step === route.params?.step,
  );
  return (
    <QuestionnaireForm
      savedAnswers={savedAnswers}
      editedStep={savedAnswers ? requestedStep : undefined}
    />
  );
}
