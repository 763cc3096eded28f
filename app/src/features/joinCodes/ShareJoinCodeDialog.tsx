import type { JoinCode } from '@attendance/contract';
import type { ReactElement } from 'react';
import { joinDetails } from '../../i18n/useFormatters';
import { useServices } from '../../services';
import { useMembership } from '../../session/useSession';
import { CopyButton } from '../../ui/CopyButton';
import { Row, Stack } from '../../ui/layout/Stack';
import { Dialog } from '../../ui/overlay/Dialog';
import { PrintableQrCode } from '../../ui/qr/PrintableQrCode';
import { Text } from '../../ui/Text';
import { JoinCodeBadges } from './JoinCodeBadges';
import { buildJoinPath } from './joinLinks';
import { useJoinCodesMessages } from './messages';

interface ShareJoinCodeDialogProps {
  joinCode: JoinCode;
  onClose: () => void;
}

export function ShareJoinCodeDialog({ joinCode, onClose }: ShareJoinCodeDialogProps): ReactElement {
  const t = useJoinCodesMessages();
  const { webUrl } = useServices().platform;
  const { schoolName } = useMembership();
  const { code, role, groupName } = joinCode;
  return (
    <Dialog title={joinDetails(t(`${role}Code`), groupName)} onClose={onClose}>
      <Stack gap="sm">
        <Row justify="center">
          <Text variant="figure" selectable style={{ letterSpacing: 3 }}>
            {code}
          </Text>
          <CopyButton name={code} value={code} />
        </Row>
        <Row wraps gap="xs" justify="center">
          <JoinCodeBadges joinCode={joinCode} />
        </Row>
      </Stack>
      <PrintableQrCode
        value={webUrl + buildJoinPath(code)}
        label={t('qrLabel', { code })}
        poster={{
          title: joinDetails(schoolName, groupName),
          lines: [t('posterScan'), t('posterType', { url: `${webUrl}/join`, code })],
        }}
      />
    </Dialog>
  );
}
