import { useNavigation } from '@react-navigation/native';
import Bean from 'lucide-react-native/icons/bean';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialInBean } from '../../hooks/dialIn/useDialInBean';
import { BeanArtwork } from '../beans/BeanArtwork';
import { BeanPickerSheet } from '../beans/BeanPickerSheet';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { SelectField } from '../ui/SelectField';

export function DialInBeanField() {
  const { t } = useTranslation('journal');
  const navigation = useNavigation();
  const { beanId, bean, selectBean } = useDialInBean();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  /** The picker shows again on return, with the new bean near its top. */
  function addBean(name: string): void {
    navigation.navigate('PersonalBeanEditor', { name });
    setIsPickerOpen(true);
  }

  return (
    <Row>
      <SelectField
        label={t('fields.beanName')}
        value={bean?.name}
        placeholder={t('editor.chooseBean')}
        icon={bean ? undefined : Bean}
        leading={bean && <BeanArtwork bean={bean} width={28} />}
        onPress={() => setIsPickerOpen(true)}
        isLabelHidden
        isExpanded
      />
      {beanId !== null && (
        <IconButton
          icon={X}
          label={t('editor.removeBean')}
          onPress={() => selectBean(null)}
        />
      )}
      <BeanPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        selectedBeanId={beanId}
        onSelect={({ id }) => selectBean(id)}
        onAddBean={addBean}
      />
    </Row>
  );
}
