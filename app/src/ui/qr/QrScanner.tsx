import { focusManager } from '@tanstack/react-query';
import { CameraView, scanFromURLAsync, useCameraPermissions } from 'expo-camera';
import ImageIcon from 'lucide-react-native/icons/image';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { defineMessages } from '../../i18n/defineMessages';
import { UserFacingError } from '../../i18n/useErrorText';
import { useServices } from '../../services';
import { Button } from '../Button';
import { Stack } from '../layout/Stack';
import { Notice } from '../Notice';
import { LoadingState } from '../state/QueryView';
import { radius, spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

const useMessages = defineMessages('qrScanner', {
  cameraUnavailable: { en: 'The camera is not available', pl: 'Aparat jest niedostępny' },
  cameraHint: {
    en: 'Allow camera access in your settings, or choose a picture of the code.',
    pl: 'Zezwól na dostęp do aparatu w ustawieniach albo wybierz zdjęcie kodu.',
  },
  openSettings: { en: 'Open settings', pl: 'Otwórz ustawienia' },
  choosePicture: { en: 'Choose a picture', pl: 'Wybierz zdjęcie' },
  noCodeFound: { en: 'No QR code was found in this picture', pl: 'Na tym zdjęciu nie znaleziono kodu QR' },
});

/** Reads a QR code by camera or from a picture. The camera reports one code per mount. */
export function QrScanner({ onScan }: { onScan: (text: string) => void }): ReactElement {
  const t = useMessages();
  const { platform } = useServices();
  const { colors } = useTheme();
  const [permission, , reloadPermission] = useCameraPermissions({ request: true });
  const [cameraStatus, setCameraStatus] = useState<'preparing' | 'ready' | 'failed'>('preparing');
  const hasScanned = useRef(false);

  useEffect(() => {
    platform.prepareQrDecoder().then(
      () => setCameraStatus('ready'),
      () => setCameraStatus('failed'),
    );
  }, [platform]);
  useEffect(() => {
    if (!platform.openAppSettings) {
      return undefined;
    }
    // The user may return from the system settings with the permission granted.
    return focusManager.subscribe((isFocused) => isFocused && void reloadPermission());
  }, [platform, reloadPermission]);

  function handleCameraScan({ data }: { data: string }): void {
    if (!hasScanned.current) {
      hasScanned.current = true;
      onScan(data);
    }
  }

  async function scanPicture(): Promise<void> {
    const picture = await platform.files.pickImage();
    if (!picture) {
      return;
    }
    await platform.prepareQrDecoder();
    const [code] = await scanFromURLAsync(picture.uri, ['qr']).catch(() => []);
    if (!code) {
      throw new UserFacingError(t('noCodeFound'));
    }
    onScan(code.data);
  }

  function renderCamera(): ReactElement {
    if (cameraStatus === 'failed' || permission?.granted === false) {
      const action = platform.openAppSettings && {
        label: t('openSettings'),
        onPress: platform.openAppSettings,
      };
      return (
        <Notice tone="warning" title={t('cameraUnavailable')} message={t('cameraHint')} action={action} />
      );
    }
    if (cameraStatus === 'preparing' || !permission) {
      return <LoadingState />;
    }
    return (
      <View style={styles.viewfinder}>
        <CameraView
          style={StyleSheet.absoluteFill}
          facing="back"
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={handleCameraScan}
          onMountError={() => setCameraStatus('failed')}
        />
        <View style={[styles.target, { borderColor: colors.highlight }]} />
      </View>
    );
  }

  return (
    <Stack>
      {renderCamera()}
      <Button icon={ImageIcon} label={t('choosePicture')} onPress={scanPicture} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 360,
    aspectRatio: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: 'black',
  },
  target: { flex: 1, margin: spacing.xxxl, borderWidth: 3, borderRadius: radius.sheet },
});
