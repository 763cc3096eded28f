import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { radius } from './theme/tokens';
import { useIdentityColors } from './theme/useTheme';

interface AvatarProps {
  name: string;
  size?: number;
  photoUrl?: string | null;
}

function getInitials(name: string): string {
  return name
    .replace(/["„“(]/g, '')
    .split(' ')
    .slice(0, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

/** Initials in a colour that is stable for `name`. A photo covers them once it has loaded. */
export function Avatar({ name, size = 40, photoUrl }: AvatarProps): ReactElement {
  const { foreground, background } = useIdentityColors(name);
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: background }]}>
      <Text
        isStrong
        allowFontScaling={false}
        style={{ color: foreground, fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
      {photoUrl ? <Image source={{ uri: photoUrl }} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill, overflow: 'hidden' },
});
