import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FollowUpdate, RestArea } from '@/api/generated';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { SwitchRow } from '@/components/common/SwitchRow';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { StatusChip } from '@/components/status/StatusChip';
import type { FollowSettings } from '@/hooks/alerts/useFollows';
import { useFollowToggle } from '@/hooks/alerts/useFollowToggle';
import { useTheme } from '@/hooks/common/useTheme';
import { useRestAreaLabels } from '@/hooks/rest-areas/useRestArea';
import { MIN_TOUCH_SIZE, spacing } from '@/lib/theme';

const TOGGLE_NAMES = ['notifyFull', 'notifyOpen'] as const;

interface FollowCardProps {
  restArea: RestArea;
  follow: FollowSettings;
  /** True while the master switch is off. */
  disabled: boolean;
  onChange: (toggles: FollowUpdate) => void;
}

export function FollowCard({ restArea, follow, disabled, onChange }: FollowCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { name } = useRestAreaLabels(restArea);
  const { toggleFollow } = useFollowToggle(restArea);
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Touchable onPress={() => router.navigate(`/rest-areas/${restArea.id}`)} style={styles.link}>
          <Text size="large" weight="bold" style={styles.name}>
            {name}
          </Text>
          <StatusChip restArea={restArea} />
        </Touchable>
        <IconButton
          icon="close"
          size={20}
          color={colors.textSecondary}
          accessibilityLabel={t('alerts.follow.unfollow', { name })}
          onPress={toggleFollow}
        />
      </View>
      <Divider />
      {follow.isPaused && (
        <Notice
          tone="neutral"
          icon="pause-circle"
          message={t('alerts.paused')}
          action={{ label: t('common.tabs.premium'), onPress: () => router.navigate('/premium') }}
          style={styles.notice}
        />
      )}
      <View>
        {TOGGLE_NAMES.map((toggleName) => (
          <SwitchRow
            key={toggleName}
            label={t(`alerts.${toggleName}`)}
            accessibilityLabel={`${name}: ${t(`alerts.${toggleName}`)}`}
            value={follow[toggleName]}
            disabled={disabled || follow.isPaused}
            onValueChange={(value) => onChange({ [toggleName]: value })}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  link: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  name: { flexShrink: 1 },
  notice: { marginTop: spacing.sm },
});
