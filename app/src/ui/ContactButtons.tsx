import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useCommonMessages } from '../i18n/commonMessages';
import { UserFacingError } from '../i18n/useErrorText';
import { formatPhone } from '../i18n/useFormatters';
import { IconButton } from './Button';
import { Row } from './layout/Stack';

interface ContactButtonsProps {
  name: string;
  phone?: string | null;
  email?: string | null;
}

export function ContactButtons({ name, phone, email }: ContactButtonsProps): ReactElement {
  const common = useCommonMessages();

  // A tablet has no dialler, and a phone may have no mail app.
  function openContactUrl(url: string, contact: string): Promise<unknown> {
    return Linking.openURL(url).catch(() => {
      throw new UserFacingError(common('noContactApp', { contact }));
    });
  }

  return (
    <Row gap="none">
      {phone ? (
        <IconButton
          icon={Phone}
          label={common('callPerson', { name })}
          onPress={() => openContactUrl(`tel:${phone}`, formatPhone(phone))}
        />
      ) : null}
      {email ? (
        <IconButton
          icon={Mail}
          label={common('writeToPerson', { name })}
          onPress={() => openContactUrl(`mailto:${encodeURIComponent(email).replace('%40', '@')}`, email)}
        />
      ) : null}
    </Row>
  );
}
