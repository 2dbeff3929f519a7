import { useNavigation } from '@react-navigation/native';
import { compact, uniq } from 'es-toolkit';
import Bean from 'lucide-react-native/icons/bean';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AnyBean } from '../../../../domain/beans/types';
import type { BrewEntry } from '../../../../domain/journal/types';
import { SPACING } from '../../../theme/metrics';
import { BeanArtwork } from '../../beans/BeanArtwork';
import { BeanPickerSheet } from '../../beans/BeanPickerSheet';
import { IconButton } from '../../ui/IconButton';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/Row';
import { SelectField } from '../../ui/SelectField';

interface BeanFieldProps {
  bean: AnyBean | undefined;
  /** The entry's copy of the name, for a bean that is no longer in the catalog. */
  storedName: string | null;
  entries: BrewEntry[];
  onSelect: (bean: AnyBean | undefined) => void;
}

export function BeanField({
  bean,
  storedName,
  entries,
  onSelect,
}: BeanFieldProps) {
  const { t } = useTranslation('journal');
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const recentBeanIds = useMemo(
    () => compact(uniq(entries.map(entry => entry.beanId))),
    [entries],
  );
  const name = bean?.name ?? storedName;
  return (
    <Row align="flex-end">
      <SelectField
        isExpanded
        label={t('fields.beanName')}
        value={name}
        placeholder={t('editor.chooseBean')}
        leading={
          bean ? (
            <BeanArtwork bean={bean} width={32} />
          ) : (
            <IconTile icon={Bean} tone="neutral" size={32} />
          )
        }
        onPress={() => setIsOpen(true)}
      />
      {!!name && (
        <IconButton
          icon={X}
          label={t('editor.removeBean')}
          onPress={() => onSelect(undefined)}
          style={styles.removeButton}
        />
      )}
      <BeanPickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        selectedBeanId={bean?.id}
        recentBeanIds={recentBeanIds}
        onSelect={onSelect}
        onAddBean={searchText =>
          navigation.navigate('PersonalBeanEditor', {
            name: searchText,
            isForBrew: true,
          })
        }
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  removeButton: { marginBottom: SPACING.xs },
});
