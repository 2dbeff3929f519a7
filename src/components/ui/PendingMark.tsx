import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

interface PendingMarkProps {
  label?: string;
  /** Shows only the icon. */
  isCompact?: boolean;
}

/** Marks an item that is stored on the phone and not yet on the server. */
export function PendingMark({ label, isCompact }: PendingMarkProps) {
  const { t } = useTranslation('common');
  const text = label ?? t('pending');

  return (
    <Row gap="xs" accessible aria-label={text}>
      <Icon icon={CloudUpload} size={15} isMuted />
      {!isCompact && (
        <AppText variant="bodySmall" isMuted>
          {text}
        </AppText>
      )}
    </Row>
  );
}
