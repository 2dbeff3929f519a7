import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StateIllustration } from '../artwork/StateIllustration';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';

export function QuestionnaireInvitation() {
  const { t } = useTranslation('matching');
  const navigation = useNavigation();

  return (
    <Card tone="primary" isHero>
      <Row gap="md">
        <Stack gap="xs" isExpanded>
          <AppText variant="headlineSmall" role="heading">
            {t('lab.invitation.title')}
          </AppText>
          <AppText>{t('lab.invitation.message')}</AppText>
        </Stack>
        <StateIllustration name="beans" size={96} />
      </Row>
      <Button
        label={t('lab.invitation.action')}
        icon={Sparkles}
        size="small"
        onPress={() => navigation.navigate('Questionnaire')}
      />
    </Card>
  );
}
