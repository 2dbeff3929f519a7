import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import type { PersonalBean } from '../../../domain/beans/types';
import { BeanTerms } from '../glossary/BeanTerms';
import { BeanRatingCard } from '../matching/BeanRatingCard';
import { BeanTasteCard } from '../matching/BeanTasteCard';
import { OfflineBanner } from '../shell/OfflineBanner';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { BeanHero } from './BeanHero';
import { LogBrewButton } from './LogBrewButton';

export function PersonalBeanDetail({ bean }: { bean: PersonalBean }) {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const editButton = (
    <IconButton
      icon={Pencil}
      label={t('edit')}
      onPress={() =>
        navigation.navigate('PersonalBeanEditor', { beanId: bean.id })
      }
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={bean.name} actions={editButton} />}
      hero={<BeanHero bean={bean} />}
      footer={<LogBrewButton beanId={bean.id} />}
    >
      <OfflineBanner />
      <BeanTasteCard bean={bean} />
      <BeanRatingCard bean={bean} />
      <BeanTerms bean={bean} />
    </Screen>
  );
}
