import { useNavigation } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import type { BrewEntry } from '../../../../domain/journal/types';
import { useBrewInsights } from '../../../hooks/journal/useBrewInsights';
import { useBrewLabels } from '../../../hooks/journal/useBrewLabels';
import { BentoTile } from '../../ui/BentoTile';
import { TileRow } from '../../ui/TileRow';

export function BrewTiles({ entries }: { entries: BrewEntry[] }) {
  const { t } = useTranslation('journal');
  const navigation = useNavigation();
  const { getShortBeanLabel, getMethodLabel, formatField } = useBrewLabels();
  const { bestEntry, missingBrewCount } = useBrewInsights(entries);

  function describeInsights(): string {
    if (!bestEntry) {
      return t('tab.insightsIntro');
    }
    if (missingBrewCount > 0) {
      return t('insights.missingTitle', { count: missingBrewCount });
    }
    return t(
      bestEntry.grindSetting ? 'tab.bestRatioAndGrind' : 'tab.bestRatio',
      {
        beanName: getShortBeanLabel(bestEntry),
        ratio: formatField(bestEntry, 'ratio'),
        grindSetting: bestEntry.grindSetting,
      },
    );
  }

  return (
    <TileRow minColumnWidth={152}>
      <BentoTile
        icon={Sparkles}
        title={t('insights.title')}
        subtitle={describeInsights()}
        tone="tertiary"
        size="large"
        onPress={() => navigation.navigate('BrewInsights')}
      />
      <>
        <BentoTile
          icon={NotebookPen}
          title={t('title')}
          subtitle={
            entries.length > 0
              ? t('brewCount', { count: entries.length })
              : t('tab.journalIntro')
          }
          onPress={() => navigation.navigate('Journal')}
        />
        <BentoTile
          icon={Gauge}
          title={t('tab.dialIn')}
          subtitle={getMethodLabel('espresso')}
          tone="secondary"
          onPress={() => navigation.navigate('DialIn')}
        />
      </>
    </TileRow>
  );
}
