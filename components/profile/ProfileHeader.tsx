import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { User } from '@/api/generated';
import { Avatar } from '@/components/common/Avatar';
import { Header } from '@/components/common/Header';
import { HeaderButton } from '@/components/common/HeaderButton';
import { brandColors } from '@/lib/colors';
import { radii } from '@/lib/theme';
import { formatJapanTime } from '@/lib/time';

interface ProfileHeaderProps {
  user: User | null;
}

export function ProfileHeader({ user }: ProfileHeaderProps): ReactElement {
  const { t } = useTranslation();
  if (user === null) return <Header title={t('profile.guest.title')} subtitle={t('profile.guest.subtitle')} />;
  return (
    <Header
      title={user.nickname}
      subtitle={t('profile.memberSince', { month: formatJapanTime(user.createdAt, t('profile.monthPattern'), t) })}
      leading={
        <View style={styles.avatarRing}>
          <Avatar user={user} size={60} />
        </View>
      }
      trailing={
        <HeaderButton
          icon="pencil"
          label={t('profile.edit')}
          accessibilityLabel={t('profile.editTitle')}
          onPress={() => router.navigate('/profile/edit')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  avatarRing: { borderWidth: 2, borderColor: brandColors.white, borderRadius: radii.pill },
});
