import Keyboard from 'lucide-react-native/icons/keyboard';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useFriendCode } from '../../hooks/friends/useFriendCode';
import { useAppTheme } from '../../theme/useAppTheme';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { IssuedCodeView } from './IssuedCodeView';
import { RedeemCodeSheet } from './RedeemCodeSheet';

export function FriendCodeActions() {
  const { t } = useTranslation('friends');
  const { colors } = useAppTheme();
  const { issuedCode, issueAction, shareCode, dismissCode } = useFriendCode();
  const [isEntryOpen, setIsEntryOpen] = useState(false);
  const closeEntry = () => setIsEntryOpen(false);

  return (
    <>
      <ListGroup>
        <ListRow
          icon={Send}
          title={t('code.create')}
          subtitle={t('code.createHint')}
          trailing={
            issueAction.isRunning && (
              <ActivityIndicator color={colors.primary} />
            )
          }
          hasChevron={!issueAction.isRunning}
          onPress={issueAction.run}
        />
        <ListRow
          icon={Keyboard}
          title={t('code.enter')}
          onPress={() => setIsEntryOpen(true)}
        />
      </ListGroup>
      <Sheet
        isOpen={issuedCode !== null}
        onClose={dismissCode}
        title={t('code.title')}
      >
        {issuedCode && (
          <IssuedCodeView
            issuedCode={issuedCode}
            issueAction={issueAction}
            onShare={shareCode}
          />
        )}
      </Sheet>
      <RedeemCodeSheet
        isOpen={isEntryOpen}
        onClose={closeEntry}
        onRedeemed={closeEntry}
      />
    </>
  );
}
