import type { QuestionnaireStep } from '../../../domain/matching/questionnaire';
import { LabScreen } from '../../screens/matching/LabScreen';
import { QuestionnaireScreen } from '../../screens/matching/QuestionnaireScreen';
import { TasteProfileScreen } from '../../screens/matching/TasteProfileScreen';
import { TasteSummaryScreen } from '../../screens/matching/TasteSummaryScreen';
import type { RouteTable } from '../types';

export type MatchingParamList = {
  Lab: undefined;
  /** With `step`, edits that one answer. */
  Questionnaire: { step?: QuestionnaireStep } | undefined;
  TasteSummary: undefined;
  TasteProfile: undefined;
};

export const matchingRoutes: RouteTable<MatchingParamList> = {
  Lab: { getComponent: () => LabScreen, path: 'lab' },
  Questionnaire: {
    getComponent: () => QuestionnaireScreen,
    path: 'questionnaire',
  },
  TasteSummary: {
    getComponent: () => TasteSummaryScreen,
    path: 'taste-summary',
  },
  TasteProfile: {
    getComponent: () => TasteProfileScreen,
    path: 'taste-profile',
  },
};
