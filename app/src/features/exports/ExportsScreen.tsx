import Banknote from 'lucide-react-native/icons/banknote';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Clock from 'lucide-react-native/icons/clock';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Landmark from 'lucide-react-native/icons/landmark';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Users from 'lucide-react-native/icons/users';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useSectionLabel } from '../../navigation/sectionLabels';
import { useScreenNavigation } from '../../navigation/useScreenNavigation';
import type { IconSource } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Section } from '../../ui/layout/Section';
import { List } from '../../ui/list/List';
import { ListRow } from '../../ui/list/ListRow';
import { Screen } from '../../ui/screen/Screen';
import { UnassignedTransfersNotice } from '../bankStatements/UnassignedTransfersNotice';
import type { ExportDialogProps } from './ExportFormDialog';
import { useExportsMessages } from './messages';
import { MonthExportDialog } from './MonthExportDialog';
import { PeriodExportDialog } from './PeriodExportDialog';
import { SnapshotExportDialog } from './SnapshotExportDialog';
import { SurveyPickerDialog } from './SurveyPickerDialog';
import type { ExportName } from './useExportForm';

interface ExportOption {
  name: ExportName;
  icon: IconSource;
  Dialog: ComponentType<ExportDialogProps>;
}

const EXPORT_OPTIONS: ExportOption[] = [
  { name: 'exportFamilies', icon: Users, Dialog: SnapshotExportDialog },
  { name: 'exportAttendance', icon: CalendarCheck, Dialog: PeriodExportDialog },
  { name: 'exportCharges', icon: ReceiptText, Dialog: PeriodExportDialog },
  { name: 'exportPayments', icon: Banknote, Dialog: PeriodExportDialog },
  { name: 'exportArrears', icon: HandCoins, Dialog: SnapshotExportDialog },
  { name: 'exportTeacherHours', icon: Clock, Dialog: MonthExportDialog },
  { name: 'exportSurveyAnswers', icon: ListChecks, Dialog: SurveyPickerDialog },
];

export function ExportsScreen(): ReactElement {
  const t = useExportsMessages();
  const getSectionLabel = useSectionLabel();
  const { openScreen } = useScreenNavigation();
  const [openOption, setOpenOption] = useState<ExportOption | null>(null);
  return (
    <Screen title={getSectionLabel('Exports')}>
      <UnassignedTransfersNotice />
      <Section title={t('importSection')}>
        <List>
          <ListRow
            leading={<IconTile icon={FileSpreadsheet} tone="positive" />}
            title={t('familyImport')}
            subtitle={t('familyImportHint')}
            onPress={() => openScreen('FamilyImport')}
          />
          <ListRow
            leading={<IconTile icon={Landmark} tone="accent" />}
            title={t('statementImport')}
            subtitle={t('statementImportHint')}
            onPress={() => openScreen('StatementImport')}
          />
        </List>
      </Section>
      <Section title={t('exportSection')} description={t('exportSectionHint')}>
        <List>
          {EXPORT_OPTIONS.map((option) => (
            <ListRow
              key={option.name}
              icon={option.icon}
              title={t(option.name)}
              subtitle={t(`${option.name}Hint`)}
              onPress={() => setOpenOption(option)}
            />
          ))}
        </List>
      </Section>
      {openOption && <openOption.Dialog name={openOption.name} onClose={() => setOpenOption(null)} />}
    </Screen>
  );
}
