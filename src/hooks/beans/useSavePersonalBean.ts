import { v4 as createUuid } from 'uuid';
import type { PersonalBeanInput } from '../../../domain/beans/types';
import { PERSONAL_BEANS } from '../../store/beans/beanCatalog';
import { useUserId } from '../auth/useUserId';
import { useEnqueueWrite } from '../data/useEnqueueWrite';
import { useLatestCallback } from '../useLatestCallback';

/** Returns a function that creates a personal bean, or replaces `beanId`, and resolves with its id. */
export function useSavePersonalBean() {
  const userId = useUserId();
  const enqueueWrite = useEnqueueWrite();

  return useLatestCallback(
    async (input: PersonalBeanInput, beanId: string = createUuid()) => {
      const { name, roasterName, origin, process, roast, notes } = input;
      await enqueueWrite({
        collection: PERSONAL_BEANS.name,
        documentId: beanId,
        operation: 'set',
        fields: { userId, name, roasterName, origin, process, roast, notes },
        summary: { title: name },
      });
      return beanId;
    },
  );
}
