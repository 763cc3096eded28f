import type { Guardian } from '@attendance/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatPhone } from '../../../i18n/useFormatters';
import { ContactButtons } from '../../../ui/ContactButtons';
import { Row, Stack } from '../../../ui/layout/Stack';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme/tokens';
import { useGuardiansMessages } from './messages';

interface GuardianContactsProps {
  guardian: Pick<Guardian, 'name' | 'phone' | 'email'>;
  /** Shown above the phone number. */
  children: ReactNode;
}

/** The e-mail address is under the buttons, because it needs the full width of a phone. */
export function GuardianContacts({ guardian, children }: GuardianContactsProps): ReactElement {
  const t = useGuardiansMessages();
  const { name, phone, email } = guardian;
  return (
    <Stack gap="none">
      <Row gap="none" align="flex-end" style={styles.buttonRow}>
        <Stack gap="none" fills>
          {children}
          <Text variant="secondary" color="muted" selectable>
            {phone ? formatPhone(phone) : t(email ? 'noPhone' : 'noContacts')}
          </Text>
        </Stack>
        <ContactButtons name={name} phone={phone} email={email} />
      </Row>
      {email ? (
        <Text variant="secondary" color="muted" selectable>
          {email}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({ buttonRow: { marginTop: -spacing.sm, marginRight: -spacing.md } });
