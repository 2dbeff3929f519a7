import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useRefusedWrites } from '../../hooks/data/useRefusedWrites';

export function RefusedWritesScreen() {
  const { t } = useTranslation(['app', 'common']);
  const { writes, removeWrite, shareText } = useRefusedWrites();

  return (
    <Screen header={<ScreenHeader title={t('refusedWrites.title')} />}>
      {writes.length === 0 ? (
        <EmptyState
          illustration="allDone"
          title={t('refusedWrites.emptyTitle')}
          message={t('refusedWrites.emptyMessage')}
        />
      ) : (
        <AppText isMuted>{t('refusedWrites.intro')}</AppText>
      )}
      {writes.map(write => {
        const { title, text } = write.summary;
        return (
          <Card key={write.writeId} gap="md">
            <AppText variant="titleMedium">{title}</AppText>
            {text ? <AppText selectable>{text}</AppText> : null}
            <Row gap="sm" isWrapping>
              {text ? (
                <Button
                  size="small"
                  variant="tonal"
                  label={t('refusedWrites.share')}
                  onPress={() => shareText(text)}
                />
              ) : null}
              <Button
                size="small"
                variant="text"
                label={t('common:remove')}
                onPress={() => removeWrite(write)}
              />
            </Row>
          </Card>
        );
      })}
    </Screen>
  );
}
