import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import type { Venue } from '../../../domain/venues/types';
import { CheckInButton } from '../checkIn/CheckInButton';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { IconButton } from '../ui/IconButton';
import { useIsCompactWidth } from '../ui/useIsCompactWidth';

/** The venue screen's footer. At a compact width the edit action is an icon, so that both fit on one line. */
export function VenueActions({ venue }: { venue: Venue }) {
  const { t } = useTranslation('venues');
  const navigation = useNavigation();
  const isCompact = useIsCompactWidth();
  const editAction = {
    label: t('edit.title'),
    onPress: () => navigation.navigate('SuggestEdit', { venueId: venue.id }),
  };

  return (
    <ButtonRow>
      {isCompact ? (
        <IconButton {...editAction} icon={Pencil} size={52} />
      ) : (
        <Button {...editAction} variant="tonal" />
      )}
      <CheckInButton venue={venue} />
    </ButtonRow>
  );
}
