import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { RestrictionNotice } from '@/components/common/RestrictionNotice';
import { Text } from '@/components/common/Text';
import { DraftPhoto } from '@/components/photos/DraftPhoto';
import { usePhotoPicker } from '@/components/photos/usePhotoPicker';
import { useIsRestricted } from '@/hooks/auth/useOwnRestriction';
import { useComposer, type ComposerOptions } from '@/hooks/chat/useComposer';

import { ComposerInput } from './ComposerInput';
import { useComposerStyles } from './composerStyles';
import { SendButton } from './SendButton';

/** The counter appears once this fraction of the limit is used. */
const COUNTER_THRESHOLD = 0.8;

export interface MemberComposerProps extends ComposerOptions {
  userId: string;
  label: string;
  placeholder: string;
  hasPhotoButton?: boolean;
}

export function MemberComposer({
  userId,
  label,
  placeholder,
  hasPhotoButton = false,
  ...options
}: MemberComposerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useComposerStyles();
  const composer = useComposer(userId, options);
  const { openSourceMenu } = usePhotoPicker(composer.setPhoto);
  const isRestricted = useIsRestricted();
  const { maxLength } = options.limits;
  const { characterCount, failureMessage, isSending } = composer;
  const isTooLong = characterCount > maxLength;
  const canSend = composer.canSend && !isRestricted;

  function handleSend(): void {
    void composer.sendDraft();
  }

  return (
    <>
      <RestrictionNotice />
      {failureMessage !== null && !isRestricted && (
        <Notice
          tone="danger"
          message={failureMessage}
          action={canSend ? { label: t('common.retry'), onPress: handleSend } : undefined}
        />
      )}
      {isTooLong && <Notice tone="danger" message={t('errors.TEXT_TOO_LONG', { maxLength })} />}
      {composer.photo && (
        <DraftPhoto
          photo={composer.photo}
          uploadProgress={composer.uploadProgress ?? (isSending ? 1 : null)}
          onRemovePress={() => composer.setPhoto(null)}
        />
      )}
      {characterCount >= maxLength * COUNTER_THRESHOLD && (
        <Text size="caption" weight="semibold" tone={isTooLong ? 'danger' : 'textSecondary'} align="right">
          {t('common.characterCount', { length: characterCount, maxLength })}
        </Text>
      )}
      <View style={styles.row}>
        {hasPhotoButton && (
          <IconButton
            icon="camera-outline"
            size={26}
            accessibilityLabel={t('photos.add')}
            disabled={isSending || isRestricted}
            onPress={() => openSourceMenu()}
            style={styles.photoButton}
          />
        )}
        <ComposerInput
          label={label}
          placeholder={placeholder}
          value={composer.text}
          isInvalid={isTooLong}
          onChangeText={composer.setText}
        />
        <SendButton disabled={!canSend} isSending={isSending} onPress={handleSend} />
      </View>
    </>
  );
}
