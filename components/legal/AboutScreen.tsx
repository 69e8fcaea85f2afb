import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Disclaimer } from '@/components/common/Disclaimer';
import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { Text } from '@/components/common/Text';
import { useRuntime } from '@/context/RuntimeContext';
import { AppLogo } from '@/icons/AppLogo';
import { spacing } from '@/lib/theme';

import { ContactCard } from './ContactCard';
import { CreditsCard } from './CreditsCard';
import { SectionCard } from './SectionCard';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useRuntime().services.config;
  return (
    <Screen header={<Header title={t('legal.about.title')} hasBackButton />}>
      <ScrollContent>
        <View style={styles.identity}>
          <AppLogo size={72} />
          <Text size="title" weight="extraBold">
            {t('common.appName')}
          </Text>
          <Text selectable size="small" tone="textSecondary">
            {t('legal.about.version', { version: appVersion })}
          </Text>
        </View>
        <SectionCard icon="warning" title={t('legal.about.disclaimerTitle')}>
          <Text>{t('legal.about.independence')}</Text>
          <Disclaimer />
        </SectionCard>
        <ContactCard />
        <CreditsCard />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
});
