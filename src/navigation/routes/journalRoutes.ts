import type { BrewPrefill } from '../../../domain/journal/types';
import type { LocalDate } from '../../../domain/shared/localDate';
import type { InsightSubject } from '../../hooks/journal/useBrewInsights';
import type { InitialJournalFilters } from '../../hooks/journal/useJournalFilters';
import { BrewCalendarScreen } from '../../screens/journal/BrewCalendarScreen';
import { BrewEntryDetailScreen } from '../../screens/journal/BrewEntryDetailScreen';
import { BrewEntryEditorScreen } from '../../screens/journal/BrewEntryEditorScreen';
import { BrewInsightsScreen } from '../../screens/journal/BrewInsightsScreen';
import { BrewScreen } from '../../screens/journal/BrewScreen';
import { JournalScreen } from '../../screens/journal/JournalScreen';
import { PersonalBeanEditorScreen } from '../../screens/journal/PersonalBeanEditorScreen';
import { MODAL_OPTIONS } from '../screenOptions';
import type { RouteTable } from '../types';

export type JournalParamList = {
  Brew: undefined;
  Journal: InitialJournalFilters | undefined;
  BrewCalendar: { localDate?: LocalDate } | undefined;
  BrewInsights: InsightSubject | undefined;
  BrewEntryDetail: { entryId: string };
  BrewEntryEditor:
    | {
        entryId?: string;
        prefill?: BrewPrefill;
        localDate?: LocalDate;
        addedBeanId?: string;
      }
    | undefined;
  PersonalBeanEditor:
    { beanId?: string; name?: string; isForBrew?: boolean } | undefined;
};

export const journalRoutes: RouteTable<JournalParamList> = {
  Brew: { getComponent: () => BrewScreen, path: 'brew' },
  Journal: { getComponent: () => JournalScreen, path: 'journal' },
  BrewCalendar: {
    getComponent: () => BrewCalendarScreen,
    path: 'journal/calendar',
  },
  BrewInsights: {
    getComponent: () => BrewInsightsScreen,
    path: 'journal/what-worked',
  },
  BrewEntryDetail: {
    getComponent: () => BrewEntryDetailScreen,
    path: 'journal/entry/:entryId',
  },
  BrewEntryEditor: {
    getComponent: () => BrewEntryEditorScreen,
    path: 'journal/editor',
    options: MODAL_OPTIONS,
  },
  PersonalBeanEditor: {
    getComponent: () => PersonalBeanEditorScreen,
    path: 'journal/bag',
    options: MODAL_OPTIONS,
  },
};
