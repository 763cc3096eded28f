import type { IdCard } from '@attendance/contract';
import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../api/useApiQuery';
import { useApiWrite } from '../../api/useApiWrite';
import { useFormatters } from '../../i18n/useFormatters';
import { useSectionLabel } from '../../navigation/sectionLabels';
import { useServices } from '../../services';
import { useSchoolTime } from '../../session/useSchoolTime';
import { useCaller, useMembership } from '../../session/useSession';
import { Button } from '../../ui/Button';
import { Row, Stack } from '../../ui/layout/Stack';
import { QrCode } from '../../ui/qr/QrCode';
import { Screen } from '../../ui/screen/Screen';
import { QueryView } from '../../ui/state/QueryView';
import { Text } from '../../ui/Text';
import { useUploadReader } from '../files/useUploadReader';
import { IdCardView } from './IdCardView';
import { useIdCardMessages } from './messages';
import { useIdCard } from './useIdCard';

function DailyCode({ tokens }: Pick<IdCard, 'tokens'>): ReactElement {
  const t = useIdCardMessages();
  const { formatDate } = useFormatters();
  const { previewGuardianId } = useCaller();
  const today = useSchoolTime().date;
  const token = tokens.find(({ date }) => date === today);
  if (!token) {
    return (
      <Text color="onHero" align="center">
        {t(previewGuardianId ? 'previewCode' : 'noCode')}
      </Text>
    );
  }
  const lastToken = tokens.at(-1) ?? token;
  return (
    <>
      <QrCode value={token.code} label={t('codeLabel')} />
      <Stack gap="xs">
        <Text isStrong color="onHero" align="center">
          {t('validOn', { date: formatDate(today) })}
        </Text>
        <Text variant="caption" color="onHeroMuted" align="center">
          {t('offlineHint', { date: formatDate(lastToken.date, 'short') })}
        </Text>
      </Stack>
    </>
  );
}

function PhotoButtons({ hasPhoto }: { hasPhoto: boolean }): ReactElement {
  const t = useIdCardMessages();
  const { files } = useServices().platform;
  const write = useApiWrite();
  const readUpload = useUploadReader();

  async function uploadPhoto(): Promise<void> {
    const photo = await files.pickImage();
    if (photo) {
      await write('setIdPhoto', {}, await readUpload(photo));
    }
  }

  return (
    <Row wraps justify="center">
      <Button icon={Camera} label={t(hasPhoto ? 'changePhoto' : 'addPhoto')} onPress={uploadPhoto} />
      {hasPhoto && (
        <Button
          variant="plain"
          icon={Trash}
          label={t('removePhoto')}
          onPress={() => write('deleteIdPhoto', {})}
        />
      )}
    </Row>
  );
}

export function IdCardScreen(): ReactElement {
  const getSectionLabel = useSectionLabel();
  const { role } = useMembership();
  const { previewGuardianId } = useCaller();
  const query = useIdCard();
  const photoPath = useApiQuery('getIdPhoto', {}, { isPersisted: true }).data?.photoPath;
  return (
    <Screen title={getSectionLabel('IdCard')}>
      <QueryView query={query}>
        {({ name, tokens }) => (
          <>
            <IdCardView name={name} role={previewGuardianId ? 'guardian' : role} photoPath={photoPath}>
              <DailyCode tokens={tokens} />
            </IdCardView>
            <PhotoButtons hasPhoto={Boolean(photoPath)} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
