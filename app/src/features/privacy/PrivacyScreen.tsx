import Download from 'lucide-react-native/icons/download';
import EyeOff from 'lucide-react-native/icons/eye-off';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useApiQuery } from '../../api/useApiQuery';
import { useCaller } from '../../session/useSession';
import { Button } from '../../ui/Button';
import { IconTile, type IconTileProps } from '../../ui/IconTile';
import { Card } from '../../ui/layout/Card';
import { Row, Stack } from '../../ui/layout/Stack';
import { Screen } from '../../ui/screen/Screen';
import { EmptyState } from '../../ui/state/EmptyState';
import { QueryView } from '../../ui/state/QueryView';
import { Text } from '../../ui/Text';
import { useAccountMessages } from '../account/messages';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { DownloadDataDialog } from './DownloadDataDialog';
import { usePrivacyMessages } from './messages';
import { SoleAdminOptions } from './SoleAdminOptions';

interface PrivacyCardProps extends IconTileProps {
  title: string;
  message: string;
  children: ReactNode;
}

function PrivacyCard({ title, message, children, ...tileProps }: PrivacyCardProps): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <IconTile {...tileProps} />
        <Stack fills>
          <Text variant="heading" headingLevel={2}>
            {title}
          </Text>
        </Stack>
      </Row>
      <Text color="muted">{message}</Text>
      {children}
    </Card>
  );
}

function DownloadCard(): ReactElement {
  const t = usePrivacyMessages();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <PrivacyCard icon={Download} tone="accent" title={t('downloadTitle')} message={t('downloadMessage')}>
      <Button variant="filled" label={t('download')} onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && <DownloadDataDialog onClose={() => setIsDialogOpen(false)} />}
    </PrivacyCard>
  );
}

function DeletionCard(): ReactElement {
  const t = usePrivacyMessages();
  const query = useApiQuery('listSoleAdminSchools', {});
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <PrivacyCard icon={UserX} tone="negative" title={t('deletionTitle')} message={t('deletionMessage')}>
      <QueryView query={query}>
        {(schools) =>
          schools.length > 0 ? (
            schools.map((school) => <SoleAdminOptions key={school.id} school={school} />)
          ) : (
            <Button variant="destructive" label={t('deleteAccount')} onPress={() => setIsDialogOpen(true)} />
          )
        }
      </QueryView>
      {isDialogOpen && <DeleteAccountDialog onClose={() => setIsDialogOpen(false)} />}
    </PrivacyCard>
  );
}

export function PrivacyScreen(): ReactElement {
  const t = usePrivacyMessages();
  const accountText = useAccountMessages();
  const { previewGuardianId } = useCaller();
  return (
    <Screen title={t('title')}>
      {previewGuardianId ? (
        <EmptyState
          icon={EyeOff}
          title={accountText('previewTitle')}
          message={accountText('previewMessage')}
        />
      ) : (
        <>
          <DownloadCard />
          <DeletionCard />
        </>
      )}
    </Screen>
  );
}
