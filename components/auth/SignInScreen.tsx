import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useSignIn } from '@/hooks/auth/useSignIn';
import { useNavigateBack } from '@/hooks/common/useNavigateBack';
import { GoogleMark } from '@/icons/GoogleMark';
import { brandColors } from '@/lib/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/lib/theme';

import { BrandScreen } from './BrandScreen';

const DOCUMENTS = ['rules', 'privacy'] as const;

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigateBack = useNavigateBack();
  const { isSigningIn, failureMessage, signIn } = useSignIn();
  return (
    <BrandScreen tagline={t('auth.tagline')} onClosePress={navigateBack}>
      {failureMessage !== null && <Notice message={failureMessage} isAnnounced />}
      <Touchable aria-busy={isSigningIn} disabled={isSigningIn} onPress={signIn} style={styles.googleButton}>
        {isSigningIn ? <ActivityIndicator color={brandColors.navy} /> : <GoogleMark size={20} />}
        <Text size="large" weight="bold" color={brandColors.navy} style={styles.googleLabel}>
          {t('auth.google')}
        </Text>
      </Touchable>
      <Button variant="plainOnNavy" size="compact" label={t('auth.guest')} onPress={navigateBack} />
      <View>
        <Text size="caption" color={brandColors.lavender} align="center">
          {t('auth.consent')}
        </Text>
        <View style={styles.documents}>
          {DOCUMENTS.map((document) => (
            <Touchable
              key={document}
              role="link"
              onPress={() => router.navigate(`/${document}`)}
              style={styles.document}
            >
              <Text size="small" weight="semibold" color={brandColors.white} style={styles.documentLabel}>
                {t(`auth.${document}`)}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
    </BrandScreen>
  );
}

const styles = StyleSheet.create({
  googleButton: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    backgroundColor: brandColors.white,
  },
  googleLabel: { flexShrink: 1 },
  documents: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.xl },
  document: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  documentLabel: { textDecorationLine: 'underline' },
});
