import type { GlossaryEdit } from '../../domain/glossary/schemas';
import { callFunction } from './callFunction';
import type { FirebaseClient } from './firebaseClient';

export function saveGlossaryTerm(
  client: FirebaseClient,
  edit: GlossaryEdit,
): Promise<void> {
  return callFunction(client, 'saveGlossaryTerm', edit);
}
