import { themedStyles } from '@/theme/theme';

export const useFieldStyles = themedStyles(({ colors, radius, size, space, typography }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    minHeight: size.control,
    paddingHorizontal: space.medium,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.bad },
  content: { flex: 1, minWidth: 0, paddingVertical: space.medium },
  // No line height: on iOS it pushes an input's text off center.
  text: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multiline: { minHeight: 92, textAlignVertical: 'top' },
  growing: { minHeight: 0, maxHeight: 132 },
}));
