import { compact, countBy, maxBy } from 'es-toolkit';
import type { Recipe } from '../recipes/types';
import type { ModerationAction, ModerationCase, Report } from './reportTypes';

type ReportSummary = Pick<
  ModerationCase,
  'reasonCounts' | 'isAuthorReported' | 'reportedAt'
>;

/** Summarizes the reports made after `decidedAt`. Returns undefined when there are none. */
export function summarizeOpenReports(
  reports: Report[],
  decidedAt: number | null,
): ReportSummary | undefined {
  const openReports = reports.filter(
    report => report.createdAt > (decidedAt ?? 0),
  );
  const newestReport = maxBy(openReports, report => report.createdAt);
  return (
    newestReport && {
      reasonCounts: countBy(openReports, report => report.reason),
      isAuthorReported: openReports.some(report => report.subject === 'author'),
      reportedAt: newestReport.createdAt,
    }
  );
}

/** Joins the free text of a recipe other than its title. */
export function joinRecipeText(recipe: Recipe): string {
  return compact([
    recipe.description,
    recipe.grinder,
    recipe.grindSetting,
    ...recipe.steps.map((step, index) => `${index + 1}. ${step.text}`),
  ]).join('\n');
}

/** A curator can open neither hidden content nor a recipe that only its author's friends may read. */
export function canOpenContent(moderationCase: ModerationCase): boolean {
  return (
    moderationCase.status === 'open' &&
    !(moderationCase.contentKind === 'recipe' && moderationCase.isFriendsOnly)
  );
}

export function listAllowedActions(
  moderationCase: ModerationCase,
): ModerationAction[] {
  switch (moderationCase.status) {
    case 'open':
      return moderationCase.isAuthorReported && moderationCase.authorId !== null
        ? ['dismiss', 'hide', 'hideAndPause']
        : ['dismiss', 'hide'];
    case 'hidden':
      return ['restore'];
    case 'dismissed':
      return [];
  }
}

export function getCaseStatusAfter(
  action: ModerationAction,
): 'hidden' | 'dismissed' {
  return action === 'hide' || action === 'hideAndPause'
    ? 'hidden'
    : 'dismissed';
}
