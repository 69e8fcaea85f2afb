import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { SectionTitle } from '@/components/common/SectionTitle';
import { Text } from '@/components/common/Text';
import { useRequireMember } from '@/hooks/auth/useRequireMember';
import { AppLogo } from '@/icons/AppLogo';
import { spacing } from '@/lib/theme';

export function GuestCard(): ReactElement {
  const { t } = useTranslation();
  const requireMember = useRequireMember();
  return (
    <Card>
      <View style={styles.row}>
        <AppLogo size={56} />
        <View style={styles.labels}>
          <SectionTitle>{t('profile.guest.heading')}</SectionTitle>
          <Text size="small" tone="textSecondary">
            {t('profile.guest.message')}
          </Text>
        </View>
      </View>
      <Button label={t('common.signIn')} onPress={() => requireMember()} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1, gap: 2 },
});
