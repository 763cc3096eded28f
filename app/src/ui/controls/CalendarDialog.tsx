import dayjs from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import DateTimePicker from 'react-native-ui-datepicker';
import { useLanguage } from '../../i18n/defineMessages';
import { Icon } from '../Icon';
import { Card } from '../layout/Card';
import { Dialog } from '../overlay/Dialog';
import { fontFamily, radius, spacing, typography } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

interface CalendarDialogProps {
  title: string;
  date: string | undefined;
  onSelect: (date: string) => void;
  onClose: () => void;
}

export default function CalendarDialog({
  title,
  date,
  onSelect,
  onClose,
}: CalendarDialogProps): ReactElement {
  const language = useLanguage();
  const { colors } = useTheme();
  const label = { ...typography.body, color: colors.text };
  const strongLabel = { ...label, fontFamily: fontFamily.strong };
  const selectedCell = { backgroundColor: colors.accent, borderRadius: radius.card };
  const selectedLabel = { ...strongLabel, color: colors.onFill };
  return (
    <Dialog title={title} onClose={onClose}>
      <Card>
        <DateTimePicker
          mode="single"
          locale={language}
          firstDayOfWeek={1}
          date={date}
          onChange={(selection) => {
            onSelect(dayjs(selection.date).format('YYYY-MM-DD'));
            onClose();
          }}
          components={{ IconPrev: <Icon source={ChevronLeft} />, IconNext: <Icon source={ChevronRight} /> }}
          styles={{
            button_prev: { padding: spacing.md },
            button_next: { padding: spacing.md },
            day_label: label,
            month_label: label,
            year_label: label,
            month_selector_label: strongLabel,
            year_selector_label: strongLabel,
            weekday_label: { ...typography.caption, color: colors.muted },
            today: { backgroundColor: colors.accentTint, borderRadius: radius.card },
            selected: selectedCell,
            selected_month: selectedCell,
            selected_year: selectedCell,
            selected_label: selectedLabel,
            selected_month_label: selectedLabel,
            selected_year_label: selectedLabel,
          }}
        />
      </Card>
    </Dialog>
  );
}
