import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { radius, spacing } from '../theme/tokens';

interface QrCodeProps {
  value: string;
  label: string;
  size?: number;
  errorCorrection?: 'L' | 'M';
}

/** Black on white in both themes, because scanners expect it. */
export function QrCode({ value, label, size = 200, errorCorrection = 'M' }: QrCodeProps): ReactElement {
  return (
    <View accessible role="img" aria-label={label} style={styles.quietZone}>
      <QRCode value={value} size={size} ecl={errorCorrection} />
    </View>
  );
}

const styles = StyleSheet.create({
  quietZone: {
    alignSelf: 'center',
    backgroundColor: 'white',
    borderRadius: radius.card,
    padding: spacing.lg,
  },
});
