import { createThemedStyles } from '@/hooks/common/useTheme';
import { FONT_FAMILY, fontSizes, MIN_TOUCH_SIZE, radii, spacing } from '@/lib/theme';

export const useComposerStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  photoButton: { marginLeft: -spacing.sm, marginRight: -spacing.xs },
  field: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceTinted,
  },
  focusedField: { borderColor: colors.accent },
  invalidField: { borderColor: colors.danger },
  fieldText: {
    ...fontSizes.body,
    paddingHorizontal: 14,
    paddingVertical: 10,
    fontFamily: FONT_FAMILY,
  },
}));
