import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { useRuntime } from '@/context/RuntimeContext';
import { useUser } from '@/hooks/auth/useUser';
import { useToast } from '@/hooks/common/useToast';

import { SectionCard } from './SectionCard';

/** The operator's address, and the id by which the operator can find a member. */
export function ContactCard(): ReactElement {
  const { t } = useTranslation();
  const { contactEmail } = useRuntime().services.config;
  const user = useUser();
  const { showToast } = useToast();

  function handleWriteEmail(): void {
    openURL(`mailto:${contactEmail}`).catch(() => showToast({ type: 'error', message: t('legal.contact.noMailApp') }));
  }

  return (
    <SectionCard icon="mail" title={t('legal.contact.title')}>
      <View>
        <Text size="small" tone="textSecondary">
          {t('legal.contact.message')}
        </Text>
        <Text selectable weight="semibold">
          {contactEmail}
        </Text>
      </View>
      {user && (
        <View>
          <Text size="small" tone="textSecondary">
            {t('legal.contact.memberId')}
          </Text>
          <Text selectable size="small" weight="semibold">
            {user.id}
          </Text>
        </View>
      )}
      <Button label={t('legal.contact.write')} variant="secondary" size="compact" onPress={handleWriteEmail} />
    </SectionCard>
  );
}
