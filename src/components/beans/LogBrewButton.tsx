import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';

export function LogBrewButton({ beanId }: { beanId: string }) {
  const { t } = useTranslation('beans');
  const navigation = useNavigation();
  return (
    <Button
      label={t('detail.logBrew')}
      isExpanded
      onPress={() =>
        navigation.navigate('BrewEntryEditor', { prefill: { beanId } })
      }
    />
  );
}
