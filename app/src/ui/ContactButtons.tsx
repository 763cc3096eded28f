import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useCommonMessages } from '../i18n/commonMessages';
import { IconButton } from './Button';
import { Row } from './layout/Stack';

interface ContactButtonsProps {
  name: string;
  phone?: string | null;
  email?: string | null;
}

export function ContactButtons({ name, phone, email }: ContactButtonsProps): ReactElement {
  const common = useCommonMessages();
  return (
    <Row gap="none">
      {phone ? (
        <IconButton
          icon={Phone}
          label={common('callPerson', { name })}
          onPress={() => Linking.openURL(`tel:${phone}`)}
        />
      ) : null}
      {email ? (
        <IconButton
          icon={Mail}
          label={common('writeToPerson', { name })}
          onPress={() => Linking.openURL(`mailto:${encodeURIComponent(email).replace('%40', '@')}`)}
        />
      ) : null}
    </Row>
  );
}
