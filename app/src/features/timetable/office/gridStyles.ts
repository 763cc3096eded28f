import { radius, spacing } from '../../../ui/theme/tokens';
import { createThemedStyles } from '../../../ui/theme/useTheme';
import { TIME_AXIS_WIDTH } from './gridLayout';

export const useGridStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    paddingLeft: TIME_AXIS_WIDTH,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    overflow: 'hidden',
  },
  body: {
    backgroundColor: colors.surface,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    overflow: 'hidden',
  },
  hourRow: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.divider },
  hourLabel: { width: TIME_AXIS_WIDTH, paddingRight: spacing.sm },
  dayColumn: { flex: 1, minWidth: 0, borderLeftWidth: 1, borderLeftColor: colors.divider },
  today: { backgroundColor: colors.accentTint },
}));
