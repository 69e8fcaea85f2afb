import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useRequireMember } from '@/hooks/auth/useRequireMember';

import { useComposerStyles } from './composerStyles';
import { SendButton } from './SendButton';

interface GuestComposerProps {
  prompt: string;
}

export function GuestComposer({ prompt }: GuestComposerProps): ReactElement {
  const styles = useComposerStyles();
  const requireMember = useRequireMember();
  return (
    <View style={styles.row}>
      <Touchable onPress={() => requireMember()} style={styles.field}>
        <Text weight="bold" tone="accent" style={styles.fieldText}>
          {prompt}
        </Text>
      </Touchable>
      <SendButton disabled />
    </View>
  );
}
