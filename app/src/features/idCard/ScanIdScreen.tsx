import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useApiWrite } from '../../api/useApiWrite';
import { useSectionLabel } from '../../navigation/sectionLabels';
import { Button } from '../../ui/Button';
import { LazyQrScanner } from '../../ui/qr/LazyQrScanner';
import { Screen } from '../../ui/screen/Screen';
import { LoadingState } from '../../ui/state/QueryView';
import { Text } from '../../ui/Text';
import { useIdCardMessages } from './messages';
import { AcceptedScan, FailedScan } from './ScanResult';

export function ScanIdScreen(): ReactElement {
  const t = useIdCardMessages();
  const getSectionLabel = useSectionLabel();
  const write = useApiWrite();
  // The camera must stop while another screen covers this one.
  const isFocused = useIsFocused();
  const scan = useMutation({
    mutationFn: (code: string) => write('scanIdCard', { code }),
    networkMode: 'always',
  });
  return (
    <Screen
      title={getSectionLabel('ScanId')}
      footer={
        (scan.isSuccess || scan.isError) && (
          <Button variant="filled" icon={ScanLine} label={t('scanAgain')} onPress={scan.reset} />
        )
      }
    >
      {scan.isIdle && <Text color="muted">{t('scanHint')}</Text>}
      {scan.isIdle && isFocused && <LazyQrScanner onScan={scan.mutate} />}
      {scan.isPending && <LoadingState />}
      {scan.isSuccess && <AcceptedScan holder={scan.data} />}
      {scan.isError && <FailedScan error={scan.error} />}
    </Screen>
  );
}
