import { useTranslation } from 'react-i18next';
import type { User } from '../../../domain/auth/types';
import { tasteAnswersSchema } from '../../../domain/matching/schemas';
import type { TasteAnswers } from '../../../domain/matching/types';
import { TASTE_PROFILES } from '../../store/matching/collections';
import { useEnqueueWrite } from '../data/useEnqueueWrite';

export function useSaveTasteAnswers() {
  const { t } = useTranslation('matching');
  const enqueueWrite = useEnqueueWrite();

  return (user: User, answers: TasteAnswers) =>
    enqueueWrite({
      collection: TASTE_PROFILES.name,
      documentId: user.id,
      operation: 'set',
      fields: {
        ...tasteAnswersSchema.cast(answers, { stripUnknown: true }),
        userId: user.id,
      },
      summary: { title: t('profile.title') },
    });
}
