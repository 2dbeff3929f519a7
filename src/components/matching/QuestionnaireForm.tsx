import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';
import {
  QUESTIONNAIRE_STEPS,
  type DraftAnswers,
  type QuestionnaireStep,
} from '../../../domain/matching/questionnaire';
import type { TasteAnswers } from '../../../domain/matching/types';
import { useQuestionnaire } from '../../hooks/matching/useQuestionnaire';
import { TextWithTerms } from '../glossary/TextWithTerms';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { StepProgress } from '../ui/StepProgress';
import { IntensityStep } from './IntensityStep';
import { MethodsStep } from './MethodsStep';
import { NotesStep } from './NotesStep';
import { RoastStep } from './RoastStep';

const STEP_TRANSITION = FadeIn.duration(200);

interface QuestionnaireFormProps {
  savedAnswers: TasteAnswers | null;
  /** Edits this one answer instead of asking all six. */
  editedStep?: QuestionnaireStep;
}

export function QuestionnaireForm({
  savedAnswers,
  editedStep,
}: QuestionnaireFormProps) {
  const { t } = useTranslation(['matching', 'common']);
  const questionnaire = useQuestionnaire(savedAnswers, editedStep);
  const { step, stepIndex } = questionnaire;
  const submitLabel = editedStep ? t('common:save') : t('questionnaire.finish');

  // The key resets the scroll position for each step.
  return (
    <Screen
      key={step}
      header={
        <ScreenHeader
          title={editedStep && t('profile.title')}
          onBack={questionnaire.goBack}
        >
          {!editedStep && (
            <StepProgress
              stepIndex={stepIndex}
              stepCount={QUESTIONNAIRE_STEPS.length}
            />
          )}
        </ScreenHeader>
      }
      footer={
        <Button
          label={questionnaire.isLastStep ? submitLabel : t('common:next')}
          isDisabled={!questionnaire.canAdvance}
          isBusy={questionnaire.isSaving}
          onPress={questionnaire.goForward}
        />
      }
    >
      <AppText variant="headlineLarge" role="heading">
        {t(`questionnaire.${step}.title`)}
      </AppText>
      <AppText variant="bodyLarge" isMuted>
        <TextWithTerms text={t(`questionnaire.${step}.hint`)} />
      </AppText>
      <Animated.View entering={STEP_TRANSITION}>
        <StepOptions
          step={step}
          answers={questionnaire.answers}
          onChange={questionnaire.changeAnswers}
        />
      </Animated.View>
    </Screen>
  );
}

interface StepOptionsProps {
  step: QuestionnaireStep;
  answers: DraftAnswers;
  onChange: (changes: Partial<DraftAnswers>) => void;
}

function StepOptions({ step, answers, onChange }: StepOptionsProps) {
  switch (step) {
    case 'roast':
      return (
        <RoastStep
          value={answers.roast}
          onChange={roast => onChange({ roast })}
        />
      );
    case 'methods':
      return (
        <MethodsStep
          value={answers.methods}
          onChange={methods => onChange({ methods })}
        />
      );
    case 'notes':
      return <NotesStep value={answers} onChange={onChange} />;
    default:
      return (
        <IntensityStep
          axis={step}
          value={answers[step]}
          onChange={intensity => onChange({ [step]: intensity })}
        />
      );
  }
}
