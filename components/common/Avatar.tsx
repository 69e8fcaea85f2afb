import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Author } from '@/api/generated';
import { useTheme } from '@/hooks/common/useTheme';
import { avatarColors, brandColors } from '@/lib/colors';
import { getInitial } from '@/lib/text';
import { radii } from '@/lib/theme';

import { Icon } from './Icon';
import { MediaImage } from './MediaImage';
import { Text } from './Text';

interface AvatarProps {
  /** Null for a guest or a deleted user. */
  user: Author | null;
  size?: number;
}

function getAvatarColor(userId: string): string | undefined {
  const checksum = [...userId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarColors[checksum % avatarColors.length];
}

export function Avatar({ user, size = 34 }: AvatarProps): ReactElement {
  const { neutral } = useTheme().colors.tones;
  const backgroundColor = user ? getAvatarColor(user.id) : neutral.background;
  const initialStyle = { fontSize: size * 0.42, lineHeight: size * 0.6 };
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      {user ? (
        <Text weight="bold" color={brandColors.white} allowFontScaling={false} style={initialStyle}>
          {getInitial(user.nickname)}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} color={neutral.label} />
      )}
      {user?.avatarUrl && <MediaImage url={`${user.avatarUrl}?size=thumbnail`} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill, overflow: 'hidden' },
});
