import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Stamp from 'lucide-react-native/icons/stamp';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { useAccountContact } from '../../hooks/auth/useAccountContact';
import { useSession } from '../../hooks/auth/useSession';
import { makeAddressWrappable } from '../../utils/makeAddressWrappable';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';

const REMOVED_DATA_KINDS = [
  { name: 'brewing', icon: NotebookPen },
  { name: 'passport', icon: Stamp },
  { name: 'account', icon: UsersRound },
] as const;

/** Names the account that a deletion would remove, and what it holds. */
export function DeletionSummary() {
  const { t } = useTranslation('settings');
  const { userId, user } = useSession();
  const contact = useAccountContact();

  return (
    <Card isHero gap="lg">
      {user && (
        <Row gap="md">
          <Avatar name={user.displayName} userId={userId} size={52} />
          <Stack gap="none" isExpanded>
            <AppText variant="titleLarge">{user.displayName}</AppText>
            <AppText isMuted>{makeAddressWrappable(contact)}</AppText>
          </Stack>
        </Row>
      )}
      <Stack gap="sm">
        <AppText variant="overline" role="heading">
          {t('deletion.removedTitle')}
        </AppText>
        {REMOVED_DATA_KINDS.map(({ name, icon }) => (
          <Row key={name} gap="md">
            <IconTile icon={icon} tone="neutral" size={32} />
            <AppText>{t(`deletion.removed.${name}`)}</AppText>
          </Row>
        ))}
      </Stack>
      <Banner
        tone="accent"
        icon={TriangleAlert}
        message={t('deletion.confirmMessage')}
      />
    </Card>
  );
}
