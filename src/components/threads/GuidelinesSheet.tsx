import Coffee from 'lucide-react-native/icons/coffee';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

const GUIDELINES = [
  { name: 'kind', icon: HeartHandshake, tone: 'accent' },
  { name: 'honest', icon: Coffee, tone: 'secondary' },
  { name: 'private', icon: LockKeyhole, tone: 'tertiary' },
] as const;

interface GuidelinesSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onAccept: () => void;
}

export function GuidelinesSheet({
  onAccept,
  ...sheetProps
}: GuidelinesSheetProps) {
  const { t } = useTranslation('threads');

  return (
    <Sheet
      {...sheetProps}
      title={t('guidelines.title')}
      gap="xs"
      footer={
        <>
          <AppText variant="bodySmall" isMuted align="center">
            {t('guidelines.consequence')}
          </AppText>
          <Button label={t('guidelines.accept')} onPress={onAccept} />
        </>
      }
    >
      {GUIDELINES.map(({ name, icon, tone }) => (
        <ListRow
          key={name}
          leading={<IconTile icon={icon} tone={tone} />}
          title={t(`guidelines.${name}Title`)}
          subtitle={t(`guidelines.${name}Text`)}
        />
      ))}
    </Sheet>
  );
}
