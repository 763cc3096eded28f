import Download from 'lucide-react-native/icons/download';
import Mail from 'lucide-react-native/icons/mail';
import Repeat from 'lucide-react-native/icons/repeat';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useLanguage } from '../../i18n/defineMessages';
import { useServices } from '../../services';
import { useCaller } from '../../session/useSession';
import { Icon } from '../../ui/Icon';
import { Section } from '../../ui/layout/Section';
import { Row } from '../../ui/layout/Stack';
import { List } from '../../ui/list/List';
import { ListRow } from '../../ui/list/ListRow';
import { Screen } from '../../ui/screen/Screen';
import { Text } from '../../ui/Text';
import { TableFilePicker } from '../spreadsheets/TableFilePicker';
import { useImportsMessages } from './messages';

const FACTS = [
  { key: 'noMailFact', icon: Mail },
  { key: 'noChargeFact', icon: Wallet },
  { key: 'repeatFact', icon: Repeat },
] as const;

export function FileStep({ onChooseFile }: { onChooseFile: () => Promise<void> }): ReactElement {
  const t = useImportsMessages();
  const language = useLanguage();
  const caller = useCaller();
  const { callApi, platform } = useServices();

  async function downloadTemplate(): Promise<void> {
    await platform.files.saveFile(await callApi('getFamilyImportTemplate', { language }, { caller }));
  }

  return (
    <Screen title={t('title')}>
      <TableFilePicker title={t('introTitle')} message={t('introMessage')} onChooseFile={onChooseFile} />
      <List>
        <ListRow
          icon={Download}
          title={t('template')}
          subtitle={t('templateHint')}
          onPress={downloadTemplate}
        />
      </List>
      <Section title={t('goodToKnow')}>
        {FACTS.map(({ key, icon }) => (
          <Row key={key} gap="md" align="flex-start">
            <Icon source={icon} color="muted" />
            <Text variant="secondary" color="muted">
              {t(key)}
            </Text>
          </Row>
        ))}
      </Section>
    </Screen>
  );
}
