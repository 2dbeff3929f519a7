import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BrewEntry } from '../../../../domain/journal/types';
import {
  useBrewInsights,
  type InsightSubject,
} from '../../../hooks/journal/useBrewInsights';
import { useEntryOptions } from '../../../hooks/journal/useEntryOptions';
import { AppText } from '../../ui/AppText';
import { ChipRow } from '../../ui/ChipRow';
import { PickerChip } from '../../ui/PickerChip';
import { BestCupCard } from './BestCupCard';
import { ExperimentCard } from './ExperimentCard';
import { FindingCard } from './FindingCard';
import { InsightProgressCard } from './InsightProgressCard';

interface SubjectInsightsProps {
  entries: BrewEntry[];
  initialSubject?: InsightSubject;
}

/** What worked for one bean and method, with pickers for both. */
export function SubjectInsights({
  entries,
  initialSubject,
}: SubjectInsightsProps) {
  const { t } = useTranslation('journal');
  const [subject, setSubject] = useState(initialSubject);
  const {
    bestEntry,
    findings,
    nextExperiment,
    missingBrewCount,
    beanEntries,
    brewCount,
  } = useBrewInsights(entries, subject);
  const beanOptions = useEntryOptions(entries, 'beanId');
  const methodOptions = useEntryOptions(beanEntries, 'method');
  if (!bestEntry) {
    return null;
  }
  return (
    <>
      <ChipRow isWrapping>
        <PickerChip
          title={t('fields.beanName')}
          options={beanOptions}
          value={bestEntry.beanId}
          isHighlighted
          onSelect={beanId => setSubject({ beanId })}
        />
        <PickerChip
          title={t('fields.method')}
          options={methodOptions}
          value={bestEntry.method}
          isHighlighted={false}
          onSelect={method => setSubject({ beanId: bestEntry.beanId, method })}
        />
        <AppText isMuted>{t('brewCount', { count: brewCount })}</AppText>
      </ChipRow>
      <BestCupCard entry={bestEntry} />
      {(missingBrewCount > 0 || findings.length === 0) && (
        <InsightProgressCard missingBrewCount={missingBrewCount} />
      )}
      {findings.map(finding => (
        <FindingCard
          key={`${finding.parameter}/${finding.grinder}`}
          finding={finding}
        />
      ))}
      {nextExperiment && (
        <ExperimentCard experiment={nextExperiment} bestEntry={bestEntry} />
      )}
    </>
  );
}
