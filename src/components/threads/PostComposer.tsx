import ArrowUp from 'lucide-react-native/icons/arrow-up';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { MAX_BODY_LENGTH } from '../../../domain/shared/limits';
import {
  usePostComposer,
  type PostComposerOptions,
} from '../../hooks/threads/usePostComposer';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { TextField } from '../ui/TextField';
import { ComposerModeBar } from './ComposerModeBar';
import { GuidelinesSheet } from './GuidelinesSheet';

interface PostComposerProps extends PostComposerOptions {
  inputRef?: Ref<TextInput>;
  autoFocus?: boolean;
  /** Replaces the default of leaving the reply or edit mode. */
  onCancel?: () => void;
}

export function PostComposer({
  inputRef,
  autoFocus,
  onCancel,
  ...options
}: PostComposerProps) {
  const { t } = useTranslation(['threads', 'common']);
  const composer = usePostComposer(options);
  const { edit, parentId } = composer.draft;
  const targetPostId = edit?.postId ?? parentId;
  const label = parentId
    ? t('composer.replyPlaceholder')
    : t('composer.placeholder');

  return (
    <>
      {!!composer.pauseMessage && (
        <Banner
          tone="secondary"
          icon={Hourglass}
          message={composer.pauseMessage}
        />
      )}
      {composer.isOwner && (
        <Row gap="xs" justify="center">
          <Icon icon={BadgeCheck} size={14} isMuted />
          <AppText variant="bodySmall" isMuted numberOfLines={1}>
            {t('composer.asOwner', { venueName: options.venue.name })}
          </AppText>
        </Row>
      )}
      {targetPostId !== null && (
        <ComposerModeBar
          isEditing={edit !== null}
          post={options.posts.find(post => post.id === targetPostId)}
          onCancel={onCancel ?? composer.cancelMode}
        />
      )}
      <Row align="flex-start">
        <TextField
          ref={inputRef}
          label={label}
          placeholder={label}
          value={composer.text}
          onChangeText={composer.changeText}
          error={composer.errorMessage}
          characterLimit={MAX_BODY_LENGTH}
          autoFocus={autoFocus}
          multiline
          isPill
          isLabelHidden
          isExpanded
        />
        <IconButton
          icon={edit ? Check : ArrowUp}
          label={edit ? t('common:save') : t('composer.send')}
          variant="filled"
          size={52}
          isBusy={composer.isSending}
          isDisabled={composer.pauseMessage !== undefined}
          onPress={composer.submitText}
        />
      </Row>
      <GuidelinesSheet {...composer.guidelines} />
    </>
  );
}
