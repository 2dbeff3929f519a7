import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import type { BrewEntry } from '../../../../domain/journal/types';
import { useFormatters } from '../../../hooks/i18n/useFormatters';
import { useJournalNavigation } from '../../../hooks/journal/useJournalNavigation';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { StarRating } from '../../ui/StarRating';
import { Touchable } from '../../ui/Touchable';
import { BrewStatRow } from '../BrewStatRow';

export function BestCupCard({ entry }: { entry: BrewEntry }) {
  const { t } = useTranslation('journal');
  const { formatLocalDate } = useFormatters();
  const { openEntry, repeatBrew } = useJournalNavigation();
  return (
    <Card tone="tertiary" isHero>
      <Touchable onPress={() => openEntry(entry)}>
        <Stack>
          <Row justify="space-between" isWrapping>
            <AppText variant="overline">
              {t('insights.bestCup', {
                date: formatLocalDate(entry.localDate),
              })}
            </AppText>
            <StarRating rating={entry.rating} />
          </Row>
          <BrewStatRow
            setup={entry}
            fields={['doseG', 'ratio', 'grindSetting', 'timeS']}
          />
        </Stack>
      </Touchable>
      <Button
        label={t('brewAgain')}
        icon={Repeat}
        tone="tertiary"
        onPress={() => repeatBrew(entry)}
      />
    </Card>
  );
}
