import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { RestArea } from '@/api/generated';
import { Button } from '@/components/common/Button';
import { Disclaimer } from '@/components/common/Disclaimer';
import { Footer } from '@/components/common/Footer';
import { Notice } from '@/components/common/Notice';
import { RestrictionNotice } from '@/components/common/RestrictionNotice';
import { ScrollContent } from '@/components/common/ScrollContent';
import { TextField } from '@/components/common/TextField';
import { DraftPhoto } from '@/components/photos/DraftPhoto';
import { usePhotoPicker } from '@/components/photos/usePhotoPicker';
import { useIsRestricted } from '@/hooks/auth/useOwnRestriction';
import { useIsOffline } from '@/hooks/common/useConnection';
import { useStatusReportForm } from '@/hooks/status-report/useStatusReportForm';
import { TEXT_LIMITS } from '@/lib/text';
import { spacing } from '@/lib/theme';

import { ReportChoices } from './ReportChoices';

const PHOTO_SOURCES = [
  { source: 'camera', icon: 'camera' },
  { source: 'library', icon: 'images' },
] as const;

interface StatusReportFormProps {
  userId: string;
  restArea: RestArea;
}

export function StatusReportForm({ userId, restArea }: StatusReportFormProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const isRestricted = useIsRestricted();
  const { content, updateContent, ...form } = useStatusReportForm(userId, restArea.id);
  const { pickPhoto } = usePhotoPicker((photo) => updateContent({ photo }));

  return (
    <>
      <ScrollContent hasBottomBar>
        <ReportChoices
          isClosed={restArea.status === 'closed'}
          selectedValue={content.reportValue}
          onValuePress={(reportValue) => updateContent({ reportValue })}
        />
        <TextField
          label={t('statusReport.note')}
          placeholder={t('statusReport.notePlaceholder')}
          multiline
          value={content.text}
          maxCharacters={TEXT_LIMITS.statusNote.maxLength}
          error={form.noteError}
          onChangeText={(text) => updateContent({ text })}
        />
        <View style={styles.photoRow}>
          {content.photo && (
            <DraftPhoto
              photo={content.photo}
              uploadProgress={form.uploadProgress}
              onRemovePress={() => updateContent({ photo: null })}
            />
          )}
          {PHOTO_SOURCES.map(({ source, icon }) => (
            <Button
              key={source}
              variant="secondary"
              size="compact"
              icon={icon}
              label={t(`photos.${source}`)}
              disabled={form.isSubmitting}
              onPress={() => void pickPhoto(source)}
              style={styles.photoButton}
            />
          ))}
        </View>
      </ScrollContent>
      <Footer>
        <RestrictionNotice />
        {form.cooldownMessage !== null && <Notice icon="time" message={form.cooldownMessage} />}
        {form.submitError !== null && !isRestricted && <Notice tone="danger" message={form.submitError} />}
        {/* The footer stays above the keyboard, and with the disclaimer it would cover the note on a small phone. */}
        {!isKeyboardVisible && <Disclaimer />}
        <Button
          label={t(form.canRetry ? 'common.retry' : 'statusReport.submit')}
          isLoading={form.isSubmitting}
          disabled={isOffline || isRestricted}
          onPress={form.submitReport}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  photoRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  photoButton: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
