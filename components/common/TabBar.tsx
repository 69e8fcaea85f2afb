import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { createThemedStyles, useTheme } from '@/hooks/common/useTheme';
import { radii, spacing } from '@/lib/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

/** Four labels share the width of the narrowest phone. */
const MAX_LABEL_FONT_SCALE = 1.15;
/** iOS has no trait for a tab, and would read it as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.backdrop}>
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options;
          const focused = index === state.index;
          const color = focused ? colors.tabActive : colors.tabInactive;
          return (
            <Touchable
              key={route.key}
              role={TAB_ROLE}
              aria-label={options?.title}
              aria-selected={focused}
              onPress={() => navigation.navigate(route.name)}
              style={styles.tab}
            >
              {options?.tabBarIcon?.({ focused, color, size: 24 })}
              <Text
                size="caption"
                weight={focused ? 'bold' : 'semibold'}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              >
                {options?.title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { backgroundColor: colors.background },
  bar: {
    flexDirection: 'row',
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.tabBar,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 10, paddingBottom: spacing.sm },
}));
