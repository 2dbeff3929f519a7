import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import type { SignInMethods } from '../../api/authMethods';
import type { Action } from '../../hooks/useAction';
import { makeAddressWrappable } from '../../utils/makeAddressWrappable';
import { StateIllustration } from '../artwork/StateIllustration';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { MediaBlock } from '../ui/MediaBlock';
import { Tag } from '../ui/Tag';

interface AccountAddressCardProps {
  methods: SignInMethods;
  emailVerification: Action<[email: string]>;
}

/** The address that identifies the account, and whether it is verified. */
export function AccountAddressCard({
  methods: { email, isEmailVerified, phoneNumber },
  emailVerification,
}: AccountAddressCardProps) {
  const { t } = useTranslation(['settings', 'auth']);
  const isUnverified = email !== null && !isEmailVerified;

  return (
    <Card tone={isUnverified ? 'secondary' : 'primary'} isHero padding="lg">
      <MediaBlock
        leading={
          <StateIllustration name={email ? 'envelope' : 'phone'} size={56} />
        }
        heading={
          <AppText variant="overline">
            {t(email ? 'auth:email' : 'auth:phone')}
          </AppText>
        }
      >
        <AppText variant="titleMedium">
          {makeAddressWrappable(email ?? phoneNumber)}
        </AppText>
        {isUnverified ? (
          <AppText>{t('methods.unverified')}</AppText>
        ) : (
          <Tag
            label={t('methods.verified')}
            icon={BadgeCheck}
            tone="tertiary"
            variant="filled"
          />
        )}
      </MediaBlock>
      {isUnverified && (
        <Button
          size="small"
          icon={Send}
          label={t('auth:reset.action')}
          isBusy={emailVerification.isRunning}
          onPress={() => emailVerification.run(email)}
        />
      )}
    </Card>
  );
}
