import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { useSystemColors } from './useSystemColors';

interface SystemSheetProps {
  title: string;
  description: string;
  closeLabel: string;
  onClosePress: () => void;
  children: ReactNode;
}

export function SystemSheet({
  title,
  description,
  closeLabel,
  onClosePress,
  children,
}: SystemSheetProps): ReactElement {
  const colors = useSystemColors();
  return (
    <View testID="dev-sheet" style={[styles.sheet, { backgroundColor: colors.sheet }]}>
      <View style={styles.header}>
        <Text role="heading" style={[styles.title, { color: colors.text }]}>
          {title}
        </Text>
        <Pressable
          role="button"
          onPress={onClosePress}
          style={({ pressed }) => [styles.close, pressed && styles.pressed]}
        >
          <Text style={[styles.closeLabel, { color: colors.link }]}>{closeLabel}</Text>
        </Pressable>
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Text style={[styles.description, { color: colors.hint }]}>{description}</Text>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, borderTopLeftRadius: 16, borderTopRightRadius: 16 },
  header: { flexDirection: 'row', alignItems: 'center', paddingTop: 10, paddingLeft: 16 },
  title: { flex: 1, fontSize: 20, fontWeight: '700' },
  close: { minHeight: 44, justifyContent: 'center', paddingHorizontal: 16 },
  closeLabel: { fontSize: 17 },
  pressed: { opacity: 0.6 },
  content: { gap: 14, paddingHorizontal: 16, paddingBottom: 24 + (initialWindowMetrics?.insets.bottom ?? 0) },
  description: { fontSize: 14, lineHeight: 20 },
});
