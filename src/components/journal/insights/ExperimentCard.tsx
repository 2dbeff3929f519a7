import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useTranslation } from 'react-i18next';
import { applyExperiment } from '../../../../domain/journal/experiments';
import type { Experiment } from '../../../../domain/journal/insightTypes';
import type { BrewEntry } from '../../../../domain/journal/types';
import { useBrewLabels } from '../../../hooks/journal/useBrewLabels';
import { useJournalNavigation } from '../../../hooks/journal/useJournalNavigation';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/Row';
import { TitleBlock } from '../../ui/TitleBlock';

interface ExperimentCardProps {
  experiment: Experiment;
  bestEntry: BrewEntry;
}

/** Opens a new entry with the best cup's setup and the experiment's change. */
export function ExperimentCard({ experiment, bestEntry }: ExperimentCardProps) {
  const { t } = useTranslation('journal');
  const { formatParameter } = useBrewLabels();
  const { repeatBrew } = useJournalNavigation();
  const { parameter, value, reason } = experiment;
  return (
    <Card onPress={() => repeatBrew(applyExperiment(bestEntry, experiment))}>
      <Row gap="md">
        <IconTile icon={Lightbulb} size={44} isRound />
        <TitleBlock
          title={
            value === null
              ? t('insights.tryFiner')
              : t(`insights.tryValue.${parameter}`, {
                  value: formatParameter(parameter, value),
                })
          }
          subtitle={
            reason === 'notVaried'
              ? t(`insights.notVaried.${parameter}`)
              : t(`insights.${reason}`)
          }
          subtitleVariant="bodyMedium"
        />
        <Icon icon={ChevronRight} size={18} />
      </Row>
    </Card>
  );
}
