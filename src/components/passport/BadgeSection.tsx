import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { User } from '../../../domain/auth/types';
import { BADGE_RULES, type BadgeRule } from '../../../domain/miles/badges';
import { SPACING } from '../../theme/metrics';
import { BadgeArtwork } from '../artwork/BadgeArtwork';
import { AppText } from '../ui/AppText';
import { ProgressRing } from '../ui/ProgressRing';
import { SectionHeader } from '../ui/SectionHeader';
import { Sheet } from '../ui/Sheet';
import { Stack } from '../ui/Stack';
import { Tag } from '../ui/Tag';
import { ThreeColumnGrid } from '../ui/ThreeColumnGrid';
import { CaptionedArtwork } from './CaptionedArtwork';

const UNEARNED_SIZE_RATIO = 0.7;

/** `user` is undefined for a guest, who sees every badge unearned. */
export function BadgeSection({ user }: { user?: User }) {
  const { t } = useTranslation('passport');
  const [selectedRule, setSelectedRule] = useState<BadgeRule>();
  const earnedCodes = user?.badgeCodes ?? [];
  const getValue = (rule: BadgeRule) =>
    Math.min(user?.[rule.metric] ?? 0, rule.threshold);

  function describeProgress(rule: BadgeRule): string {
    return earnedCodes.includes(rule.code)
      ? t('badges.earned')
      : t('badges.progress', { value: getValue(rule), total: rule.threshold });
  }

  function renderBadge(rule: BadgeRule, size: number) {
    return earnedCodes.includes(rule.code) ? (
      <BadgeArtwork code={rule.code} size={size} isEarned />
    ) : (
      <ProgressRing
        progress={getValue(rule) / rule.threshold}
        size={size}
        color="secondary"
      >
        <BadgeArtwork
          code={rule.code}
          size={size * UNEARNED_SIZE_RATIO}
          isEarned={false}
        />
      </ProgressRing>
    );
  }

  return (
    <Stack>
      <SectionHeader
        title={t('badges.title')}
        detail={t('badges.progress', {
          value: earnedCodes.length,
          total: BADGE_RULES.length,
        })}
      />
      <ThreeColumnGrid>
        {BADGE_RULES.map(rule => (
          <CaptionedArtwork
            key={rule.code}
            title={t(`badges.names.${rule.code}`)}
            detail={describeProgress(rule)}
            onPress={() => setSelectedRule(rule)}
          >
            {renderBadge(rule, 72)}
          </CaptionedArtwork>
        ))}
      </ThreeColumnGrid>
      {selectedRule && (
        <Sheet
          isOpen
          title={t(`badges.names.${selectedRule.code}`)}
          onClose={() => setSelectedRule(undefined)}
        >
          <Stack align="center" gap="lg" style={styles.detail}>
            {renderBadge(selectedRule, 148)}
            <AppText variant="bodyLarge" align="center">
              {t(`badges.goals.${selectedRule.code}`)}
            </AppText>
            <View>
              <Tag
                tone={
                  earnedCodes.includes(selectedRule.code)
                    ? 'tertiary'
                    : 'secondary'
                }
                label={describeProgress(selectedRule)}
              />
            </View>
          </Stack>
        </Sheet>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ detail: { paddingVertical: SPACING.lg } });
