import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StateIllustration } from '../artwork/StateIllustration';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { MediaBlock } from '../ui/MediaBlock';
import { useIsCompactWidth } from '../ui/useIsCompactWidth';

export function QuestionnaireInvitation() {
  const { t } = useTranslation('matching');
  const navigation = useNavigation();
  const isCompactWidth = useIsCompactWidth();

  return (
    <Card tone="primary" isHero>
      <MediaBlock
        heading={
          <AppText variant="headlineSmall" role="heading">
            {t('lab.invitation.title')}
          </AppText>
        }
        trailing={
          <StateIllustration name="beans" size={isCompactWidth ? 64 : 96} />
        }
      >
        <AppText>{t('lab.invitation.message')}</AppText>
      </MediaBlock>
      <Button
        label={t('lab.invitation.action')}
        icon={Sparkles}
        size="small"
        onPress={() => navigation.navigate('Questionnaire')}
      />
    </Card>
  );
}
