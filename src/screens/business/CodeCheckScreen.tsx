import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { QrScanner } from '../../components/checkIn/QrScanner';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { IconTile } from '../../components/ui/IconTile';
import { Row } from '../../components/ui/Row';
import { Sheet } from '../../components/ui/Sheet';
import { useCodeCheck } from '../../hooks/business/useCodeCheck';
import type { ScreenProps } from '../../navigation/types';

export function CodeCheckScreen({
  route: { params },
}: ScreenProps<'CodeCheck'>) {
  const { t } = useTranslation(['business', 'common']);
  const navigation = useNavigation();
  const { verdict, handleScan, resumeScanning } = useCodeCheck(params.code);
  const isValid = verdict === 'valid';

  return (
    <>
      <QrScanner
        title={t('code.verify')}
        hint={t('code.verifyHint')}
        isPaused={verdict !== undefined}
        onScan={handleScan}
        fallbackAction={{
          label: t('code.backToCard'),
          onPress: navigation.goBack,
        }}
      />
      {verdict && (
        <Sheet
          isOpen
          onClose={resumeScanning}
          title={t(`code.verdicts.${verdict}.title`)}
          footer={
            <ButtonRow>
              <Button
                variant="tonal"
                label={t('code.scanAnother')}
                onPress={resumeScanning}
              />
              <Button
                isExpanded
                label={t('common:done')}
                onPress={navigation.goBack}
              />
            </ButtonRow>
          }
        >
          <Row gap="lg">
            <IconTile
              isRound
              variant="filled"
              icon={isValid ? Check : TriangleAlert}
              tone={isValid ? 'tertiary' : 'accent'}
              size={56}
            />
            <AppText variant="bodyLarge">
              {t(`code.verdicts.${verdict}.message`, {
                name: params.venueName,
              })}
            </AppText>
          </Row>
        </Sheet>
      )}
    </>
  );
}
