import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { FlavorNote } from '../../../domain/beans/flavorNotes';
import { groupNoteSelection } from '../../../domain/beans/noteSelection';
import {
  NOTE_LIST_NAMES,
  type QuestionnaireStep,
} from '../../../domain/matching/questionnaire';
import type { TasteAnswers } from '../../../domain/matching/types';
import { useBeanLabels } from '../beans/useBeanLabels';
import { useFormatters } from '../i18n/useFormatters';
import { useMatchText } from './useMatchText';

/** Returns each step's answer in words; empty for a skipped step. */
export function useAnswerSummaries(
  answers: TasteAnswers,
): Record<QuestionnaireStep, string> {
  const { t } = useTranslation(['matching', 'beans', 'brewing', 'flavors']);
  const { formatList } = useFormatters();
  const { describeTaste } = useMatchText();
  const { getRoastName } = useBeanLabels();

  function formatNoteSelection(notes: FlavorNote[]): string {
    const { wholeFamilies, singleNotes } = groupNoteSelection(notes);
    return formatList([
      ...wholeFamilies.map(family =>
        t('beans:notePicker.wholeFamilyOf', {
          family: t(`flavors:families.${family}`),
        }),
      ),
      ...singleNotes.map(note => t(`flavors:notes.${note}`)),
    ]);
  }

  const noteSentences = NOTE_LIST_NAMES.map(
    name =>
      answers[name].length > 0 &&
      t(`profile.${name}`, { notes: formatNoteSelection(answers[name]) }),
  );

  return {
    acidity: describeTaste(answers, ['acidity']),
    body: describeTaste(answers, ['body']),
    sweetness: describeTaste(answers, ['sweetness']),
    roast: getRoastName(answers.roast),
    methods: formatList(
      answers.methods.map(method => t(`brewing:methods.${method}`)),
    ),
    notes: compact(noteSentences).join(' '),
  };
}
