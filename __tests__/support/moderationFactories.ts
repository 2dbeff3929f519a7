import { getCaseId } from '../../domain/threads/documentIds';
import type { ModerationAction } from '../../domain/threads/reportTypes';
import { firestore } from '../../functions/src/shared/admin';
import { moderateContent } from '../../functions/src/threads/moderateContent';
import { onReportWritten } from '../../functions/src/threads/onReportWritten';
import { storeDocument } from './database';
import { runCallable, runTrigger } from './functions';
import { buildReport } from './threadBuilders';
import { createUser } from './users';

/** Stores a report, runs its trigger and returns the id of its case. */
export async function fileReport(
  fields: Parameters<typeof buildReport>[0],
): Promise<string> {
  const report = buildReport(fields);
  const reference = firestore.doc(`reports/${report.id}`);
  const before = await reference.get();
  await storeDocument('reports', report);
  await runTrigger(onReportWritten, { before, after: await reference.get() });
  return getCaseId(report);
}

export async function decideCase(caseId: string, action: ModerationAction) {
  return runCallable(moderateContent, await createUser({ role: 'curator' }), {
    caseId,
    action,
  });
}
