import { useTranslation } from 'react-i18next';
import { MAX_DISPLAY_NAME_LENGTH } from '../../../domain/shared/limits';
import { useDisplayNameForm } from '../../hooks/settings/useDisplayNameForm';
import { NAME_INPUT_PROPS } from '../auth/inputProps';
import { FormTextField } from '../forms/FormTextField';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

interface DisplayNameSheetProps {
  displayName: string;
  onClose: () => void;
}

/** Open while it is mounted, so that each opening starts from the current name. */
export function DisplayNameSheet({
  displayName,
  onClose,
}: DisplayNameSheetProps) {
  const { t } = useTranslation(['auth', 'common']);
  const { form, submission, closeForm } = useDisplayNameForm(
    displayName,
    onClose,
  );

  return (
    <Sheet
      isOpen
      onClose={closeForm}
      title={t('name')}
      footer={
        <Button
          label={t('common:save')}
          isBusy={submission.isRunning}
          onPress={submission.run}
        />
      }
    >
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={form.control}
        name="displayName"
        label={t('name')}
        isLabelHidden
        hint={t('nameHint')}
        error={submission.errorMessage}
        characterLimit={MAX_DISPLAY_NAME_LENGTH}
        enterKeyHint="done"
        onSubmitEditing={submission.run}
      />
    </Sheet>
  );
}
