import { upperFirst } from 'es-toolkit';
import Star from 'lucide-react-native/icons/star';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  summarizeLearnedWeights,
  type WeightedAttribute,
} from '../../../domain/matching/learnedPreferences';
import type { LearnedWeights } from '../../../domain/matching/types';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ProgressBar } from '../ui/ProgressBar';
import { RICH_TEXT_COMPONENTS } from '../ui/RichText';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { useIsLargeText } from '../ui/useIsLargeText';

const GROUP_APPEARANCES = {
  ratesHigher: { icon: TrendingUp, tone: 'tertiary' },
  ratesLower: { icon: TrendingDown, tone: 'accent' },
} as const;

export function LearnedPreferencesCard({
  weights,
}: {
  weights: LearnedWeights;
}) {
  const { t } = useTranslation('matching');
  const { preferred, disliked } = summarizeLearnedWeights(weights);

  if (preferred.length === 0 && disliked.length === 0) {
    return <Banner icon={Star} message={t('profile.nothingLearned')} />;
  }
  return (
    <Card gap="xl">
      {preferred.length > 0 && (
        <PreferenceGroup kind="ratesHigher" entries={preferred} />
      )}
      {disliked.length > 0 && (
        <PreferenceGroup kind="ratesLower" entries={disliked} />
      )}
    </Card>
  );
}

interface PreferenceGroupProps {
  kind: keyof typeof GROUP_APPEARANCES;
  entries: WeightedAttribute[];
}

function PreferenceGroup({ kind, entries }: PreferenceGroupProps) {
  const { t } = useTranslation('matching');
  const { formatList } = useFormatters();
  const isLargeText = useIsLargeText();
  const { icon, tone } = GROUP_APPEARANCES[kind];
  const getName = ({ attribute }: WeightedAttribute) =>
    t(`learnedAttributes.${attribute}`);

  return (
    <Stack gap="sm">
      <Row gap="md">
        <IconTile icon={icon} tone={tone} size={36} />
        <AppText>
          <Trans
            t={t}
            i18nKey={`profile.${kind}`}
            values={{ attributes: formatList(entries.map(getName)) }}
            components={RICH_TEXT_COMPONENTS}
          />
        </AppText>
      </Row>
      {entries.map(entry => (
        <Row key={entry.attribute} aria-hidden>
          <AppText
            variant="bodySmall"
            isMuted
            style={isLargeText ? styles.wideLabel : styles.label}
          >
            {upperFirst(getName(entry))}
          </AppText>
          <ProgressBar
            progress={Math.abs(entry.weight)}
            color={tone}
            isExpanded
          />
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  label: { width: '36%' },
  wideLabel: { width: '60%' },
});
