import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BaseTextInput } from './BaseTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useFieldStyles } from './useFieldStyles';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the label for screen readers. Defaults to "Search". */
  placeholder?: string;
  autoFocus?: boolean;
}

export function SearchField({
  value,
  onChangeText,
  placeholder,
  autoFocus,
}: SearchFieldProps) {
  const { t } = useTranslation('common');
  const fieldStyles = useFieldStyles();
  const label = placeholder ?? t('search');

  return (
    <View style={[fieldStyles.box, fieldStyles.pill]}>
      <Icon icon={Search} color="onSurface" />
      <BaseTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label={t('clearSearch')}
          variant="text"
          onPress={() => onChangeText('')}
          style={fieldStyles.trailingButton}
        />
      )}
    </View>
  );
}
