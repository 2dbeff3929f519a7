import Keyboard from 'lucide-react-native/icons/keyboard';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFriendCode } from '../../hooks/friends/useFriendCode';
import { ListGroup } from '../ui/ListGroup';
import { MenuRow } from '../ui/MenuRow';
import { Sheet } from '../ui/Sheet';
import { IssuedCodeView } from './IssuedCodeView';
import { RedeemCodeSheet } from './RedeemCodeSheet';

export function FriendCodeActions() {
  const { t } = useTranslation('friends');
  const { issuedCode, issueAction, shareCode, dismissCode } = useFriendCode();
  const [isEntryOpen, setIsEntryOpen] = useState(false);
  const closeEntry = () => setIsEntryOpen(false);

  return (
    <>
      <ListGroup>
        <MenuRow
          icon={Send}
          tone="secondary"
          title={t('code.create')}
          subtitle={t('code.createHint')}
          isBusy={issueAction.isRunning}
          onPress={issueAction.run}
        />
        <MenuRow
          icon={Keyboard}
          tone="tertiary"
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
