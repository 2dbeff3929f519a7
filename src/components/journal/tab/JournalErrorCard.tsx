import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../../hooks/i18n/useErrorMessage';
import { useJournalNavigation } from '../../../hooks/journal/useJournalNavigation';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { MediaBlock } from '../../ui/MediaBlock';

interface JournalErrorCardProps {
  errorReason: string;
  onRetry: () => void;
}

/** Replaces the streak while the journal cannot be read. A new brew can still be queued. */
export function JournalErrorCard({
  errorReason,
  onRetry,
}: JournalErrorCardProps) {
  const { t } = useTranslation(['journal', 'common']);
  const getErrorMessage = useErrorMessage();
  const { startBrew } = useJournalNavigation();
  return (
    <Card tone="primary" isHero gap="lg">
      <MediaBlock
        leading={
          <IconTile
            icon={errorReason === 'offline' ? CloudOff : CircleAlert}
            tone="primary"
            variant="filled"
          />
        }
        heading={
          <AppText variant="titleLarge" role="heading">
            {t('tab.errorTitle')}
          </AppText>
        }
      >
        <AppText role="alert">{getErrorMessage(errorReason)}</AppText>
      </MediaBlock>
      <ButtonRow>
        <Button
          label={t('logBrew')}
          icon={Plus}
          isExpanded
          onPress={startBrew}
        />
        <Button
          label={t('common:retry')}
          icon={RefreshCw}
          variant="outlined"
          onPress={onRetry}
        />
      </ButtonRow>
    </Card>
  );
}
