import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Lab } from '../../hooks/matching/useLab';
import { LAB_VIEWS } from '../../hooks/matching/useLabView';
import { SPACING } from '../../theme/metrics';
import { ReadErrorBanner } from '../shell/ReadErrorBanner';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { SearchField } from '../ui/SearchField';
import { SectionHeader } from '../ui/SectionHeader';
import { Stack } from '../ui/Stack';
import { BeanFilterBar } from './BeanFilterBar';
import { BestMatchCard } from './BestMatchCard';
import { ProfileSwitchCard } from './ProfileSwitchCard';
import { QuestionnaireInvitation } from './QuestionnaireInvitation';

export function LabListHeader({ lab }: { lab: Lab }) {
  const profileCard = lab.profile ? (
    <ProfileSwitchCard profile={lab.profile} isOn={lab.isOn} />
  ) : (
    <QuestionnaireInvitation />
  );

  // A hero card would push an empty state's actions under the tab bar.
  const isEmptyStateVisible =
    lab.resultCount === 0 && lab.viewResource.data !== undefined;
  // The card would push search results under the keyboard. The invitation is a hero card too.
  const isProfileCardVisible =
    lab.query === '' && (lab.profile !== null || lab.resultCount > 0);

  return (
    <Stack style={styles.header}>
      <ReadErrorBanner resource={lab.resource} />
      {isProfileCardVisible && profileCard}
      {lab.bestMatch && !isEmptyStateVisible && (
        <BestMatchCard match={lab.bestMatch} />
      )}
      {lab.hasBeans && <ListControls lab={lab} />}
    </Stack>
  );
}

function ListControls({ lab }: { lab: Lab }) {
  const { t } = useTranslation(['matching', 'beans', 'common']);

  return (
    <>
      {lab.isSearchVisible && (
        <SearchField
          value={lab.query}
          onChangeText={lab.setQuery}
          placeholder={t('beans:searchBeans')}
          autoFocus={lab.isOn}
        />
      )}
      <ChipRow>
        {LAB_VIEWS.map(view => (
          <Chip
            key={view}
            label={t(`lab.views.${view}`)}
            isSelected={view === lab.view}
            onPress={() => lab.setView(view)}
          />
        ))}
      </ChipRow>
      {!lab.isOn && (
        <BeanFilterBar
          filters={lab.filters}
          onChange={lab.setFilters}
          resultCount={lab.resultCount}
        />
      )}
      {lab.isSearchVisible && lab.resultCount > 0 && (
        <SectionHeader
          title={t('beans:beanCount', { count: lab.resultCount })}
          action={
            lab.isFiltered
              ? { label: t('common:clearFilters'), onPress: lab.clearFilters }
              : undefined
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.md } });
