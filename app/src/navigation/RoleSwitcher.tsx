import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MembershipList } from '../features/schools/MembershipList';
import { useCommonMessages } from '../i18n/commonMessages';
import { defineMessages } from '../i18n/defineMessages';
import { useMembership } from '../session/useSession';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Dialog } from '../ui/overlay/Dialog';
import { Text } from '../ui/Text';
import { size, spacing } from '../ui/theme/tokens';
import { Touchable } from '../ui/Touchable';

const useMessages = defineMessages('roleSwitcher', {
  title: { en: 'Switch school or role', pl: 'Zmień szkołę lub rolę' },
});

export function RoleSwitcher(): ReactElement {
  const t = useMessages();
  const common = useCommonMessages();
  const { schoolName, role } = useMembership();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${schoolName} ${common(role)}. ${t('title')}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text variant="secondary" isStrong color="muted" numberOfLines={1}>
          {schoolName}
        </Text>
        <Badge tone="accent" label={common(role)} />
        <Icon source={ChevronsUpDown} size={16} />
      </Touchable>
      {isOpen && (
        <Dialog title={t('title')} onClose={() => setIsOpen(false)}>
          <MembershipList onSelect={() => setIsOpen(false)} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.sm,
    minHeight: size.target,
  },
});
