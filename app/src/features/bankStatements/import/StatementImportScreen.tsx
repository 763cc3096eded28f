import CopyCheck from 'lucide-react-native/icons/copy-check';
import Landmark from 'lucide-react-native/icons/landmark';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { useFormatters } from '../../../i18n/useFormatters';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { List } from '../../../ui/list/List';
import { ListRow } from '../../../ui/list/ListRow';
import { Screen } from '../../../ui/screen/Screen';
import { TableFilePicker } from '../../spreadsheets/TableFilePicker';
import { useTableFile } from '../../spreadsheets/useTableFile';
import { useTransferMessages } from '../messages';
import { UnassignedTransfersNotice } from '../UnassignedTransfersNotice';
import { useStatementMessages } from './messages';
import { StatementReview } from './StatementReview';

export function StatementImportScreen(): ReactElement {
  const t = useStatementMessages();
  const transferText = useTransferMessages();
  const { formatDate } = useFormatters();
  const { openScreen } = useScreenNavigation();
  const { file, chooseFile } = useTableFile();
  const lastDate = useApiQuery('getTransferSummary', {}).data?.lastDate;
  if (file) {
    return <StatementReview key={file.id} file={file} onChooseFile={chooseFile} />;
  }
  return (
    <Screen title={t('title')}>
      <TableFilePicker title={t('pickerTitle')} message={t('pickerMessage')} onChooseFile={chooseFile} />
      <UnassignedTransfersNotice />
      {lastDate ? (
        <List>
          <ListRow
            icon={Landmark}
            title={transferText('title')}
            subtitle={t('importedThrough', { date: formatDate(lastDate) })}
            onPress={() => openScreen('Transfers', { view: 'assigned' })}
          />
        </List>
      ) : null}
      <List>
        <ListRow icon={UserCheck} title={t('matchingTitle')} subtitle={t('matchingHint')} />
        <ListRow icon={CopyCheck} title={t('overlapTitle')} subtitle={t('overlapHint')} />
      </List>
    </Screen>
  );
}
