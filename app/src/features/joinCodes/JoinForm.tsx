import { joinInput } from '@attendance/contract';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactElement } from 'react';
import { ApiError } from '../../api/apiError';
import { Button } from '../../ui/Button';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { Stack } from '../../ui/layout/Stack';
import { showErrorToast } from '../../ui/overlay/overlayStore';
import { parseScannedCode } from './joinLinks';
import { useJoinMessages } from './joinMessages';
import { ScanCodeDialog } from './ScanCodeDialog';

export function JoinForm({ onSubmit }: { onSubmit: (code: string) => Promise<void> }): ReactElement {
  const t = useJoinMessages();
  const [isScanning, setIsScanning] = useState(false);
  const form = useSchemaForm({ schema: joinInput, onSubmit: ({ code }) => onSubmit(code) });

  function submitScannedText(text: string): void {
    setIsScanning(false);
    const code = parseScannedCode(text);
    if (joinInput.isValidSync({ code })) {
      form.setValue('code', code);
      void form.submit();
    } else {
      showErrorToast(new ApiError('code_not_recognised'));
    }
  }

  return (
    <Stack>
      <TextField form={form} name="code" kind="code" label={t('code')} hint={t('codeHint')} />
      <SubmitButton form={form} submitLabel={t('join')} />
      <Button icon={ScanLine} label={t('scan')} onPress={() => setIsScanning(true)} />
      {isScanning && <ScanCodeDialog onScan={submitScannedText} onClose={() => setIsScanning(false)} />}
    </Stack>
  );
}
