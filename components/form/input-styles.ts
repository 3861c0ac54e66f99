import { RADIUS, SPACING, TEXT_VARIANTS } from '@/constants/tokens';
import { createStylesHook } from '@/context/theme-context';

export const MAX_INPUT_FONT_SCALE = 1.6;

export const useInputStyles = createStylesHook(({ colors, fonts }) => ({
  input: {
    ...fonts.medium,
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingVertical: 0,
    paddingHorizontal: 0,
    fontSize: TEXT_VARIANTS.title.size,
    fontVariant: ['tabular-nums'],
    color: colors.text,
    // The box around the input shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 50,
    paddingHorizontal: 13,
    borderRadius: RADIUS.field,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  activeBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.error },
}));
