import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { showErrorToast } from '../../ui/overlay/overlayStore';
import { Text } from '../../ui/Text';

// The capture group makes `split` return each URL at an odd index. Trailing punctuation is excluded.
const WEB_URL_PATTERN = /(https?:\/\/\S*[^\s.,;:!?)”"])/;

/** Plain text in which web addresses are links. */
export function LinkedText({ text }: { text: string }): ReactElement {
  return (
    <Text selectable>
      {text.split(WEB_URL_PATTERN).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text
            key={index}
            role="link"
            color="accent"
            style={{ textDecorationLine: 'underline' }}
            onPress={() => void Linking.openURL(part).catch(showErrorToast)}
          >
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}
