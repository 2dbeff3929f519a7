import { useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import type { Passport } from '../../hooks/passport/usePassport';
import { SectionHeader } from '../ui/SectionHeader';
import { Stack } from '../ui/Stack';
import { BadgeSection } from './BadgeSection';
import { LevelCard } from './LevelCard';
import { MilesEventRow } from './MilesEventRow';
import { PassportInvitation } from './PassportInvitation';
import { StampGrid } from './StampGrid';

export function PassportContent({
  user,
  earnedStamps,
  recentEvents,
}: Passport) {
  const { t } = useTranslation(['passport', 'checkIn', 'common']);
  const navigation = useNavigation();
  const openHistory = () => navigation.navigate('MilesHistory');

  return (
    <>
      <LevelCard miles={user.miles} onPress={openHistory} />
      {earnedStamps.length === 0 ? (
        <PassportInvitation
          title={t('invitation.title')}
          message={t('invitation.message')}
          action={{
            label: t('checkIn:checkIn'),
            icon: ScanLine,
            onPress: () => navigation.navigate('Scanner'),
          }}
        />
      ) : (
        <>
          <SectionHeader
            title={t('cityCount', { count: earnedStamps.length })}
            detail={t('visitCount', { count: user.visitCount })}
          />
          <StampGrid earnedStamps={earnedStamps} />
        </>
      )}
      <BadgeSection user={user} />
      {recentEvents.length > 0 && (
        <Stack gap="none">
          <SectionHeader
            title={t('history.recent')}
            action={{ label: t('common:all'), onPress: openHistory }}
          />
          {recentEvents.map(event => (
            <MilesEventRow key={event.id} event={event} />
          ))}
        </Stack>
      )}
    </>
  );
}
