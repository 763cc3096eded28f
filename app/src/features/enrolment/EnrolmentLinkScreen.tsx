import type { ReactElement } from 'react';
import { useApiQuery } from '../../api/useApiQuery';
import { useScreenNavigation } from '../../navigation/useScreenNavigation';
import { useServices } from '../../services';
import { useMembership } from '../../session/useSession';
import { CopyButton } from '../../ui/CopyButton';
import { List } from '../../ui/list/List';
import { ListRow } from '../../ui/list/ListRow';
import { PrintableQrCode } from '../../ui/qr/PrintableQrCode';
import { Screen } from '../../ui/screen/Screen';
import { QueryView } from '../../ui/state/QueryView';
import { Text } from '../../ui/Text';
import { useEnrolmentMessages } from './messages';

function EnrolmentLink({ code }: { code: string }): ReactElement {
  const t = useEnrolmentMessages();
  const { schoolName } = useMembership();
  const { openScreen } = useScreenNavigation();
  const link = `${useServices().platform.webUrl}/apply/${code}`;
  return (
    <>
      <PrintableQrCode
        value={link}
        label={t('qrLabel')}
        poster={{ title: schoolName, lines: [t('posterLine'), link] }}
      />
      <List>
        <ListRow title={t('link')} subtitle={link} />
        <ListRow
          title={t('schoolCode')}
          subtitle={code}
          actions={<CopyButton name={t('schoolCode')} value={code} />}
        />
        <ListRow title={t('openForm')} onPress={() => openScreen('PublicEnrolment', { code })} />
      </List>
    </>
  );
}

export function EnrolmentLinkScreen(): ReactElement {
  const t = useEnrolmentMessages();
  const query = useApiQuery('getEnrolmentCode', {});
  return (
    <Screen title={t('linkTitle')}>
      <Text color="muted">{t('linkIntro')}</Text>
      <QueryView query={query}>{({ publicCode }) => <EnrolmentLink code={publicCode} />}</QueryView>
    </Screen>
  );
}
