import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon, type IconName } from '@/components/common/Icon';
import { SectionTitle } from '@/components/common/SectionTitle';
import { createThemedStyles } from '@/hooks/common/useTheme';
import { radii, spacing } from '@/lib/theme';

interface SectionCardProps {
  icon: IconName;
  title: string;
  children: ReactNode;
}

export function SectionCard({ icon, title, children }: SectionCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.heading}>
        <View style={styles.icon}>
          <Icon name={icon} />
        </View>
        <View style={styles.title}>
          <SectionTitle>{title}</SectionTitle>
        </View>
      </View>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  icon: { padding: spacing.sm, borderRadius: radii.button, backgroundColor: colors.surfaceTinted },
  title: { flex: 1 },
}));
