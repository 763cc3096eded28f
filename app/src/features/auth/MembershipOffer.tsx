import type { Role } from '@attendance/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useScreenNavigation } from '../../navigation/useScreenNavigation';
import { useSessionState } from '../../session/useSession';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/layout/Card';
import { Stack } from '../../ui/layout/Stack';
import { LoadingState } from '../../ui/state/QueryView';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/tokens';
import { useAsyncAction } from '../../ui/useAsyncAction';
import { AlternativeAction } from './AlternativeAction';
import { useAuthMessages } from './messages';
import { setPendingAcceptance, takePendingAcceptance } from './pendingAcceptance';
import { useSignOut } from './useSignOut';

interface MembershipOfferProps {
  offer: { schoolName: string; role: Role; email?: string };
  /** The path of the current screen. It reopens after registration or sign-in. */
  path: string;
  acceptLabel: string;
  onAccept: () => Promise<void>;
}

/** What a join code or an invitation grants, with the way to accept it. */
export function MembershipOffer({ offer, path, acceptLabel, onAccept }: MembershipOfferProps): ReactElement {
  const t = useAuthMessages();
  const account = useSessionState((state) => state.account);
  const signOut = useSignOut(path);
  const { openScreen } = useScreenNavigation();
  const isFocused = useIsFocused();
  const acceptance = useAsyncAction(onAccept);

  // A visitor who comes back without signing in cancels the acceptance.
  const resumeAcceptance = useEffectEvent(() => {
    if (takePendingAcceptance() === path && account) {
      acceptance.run();
    }
  });
  useEffect(() => {
    if (isFocused) {
      resumeAcceptance();
    }
  }, [isFocused]);

  function acceptAsVisitor(screenName: 'Register' | 'SignIn'): void {
    setPendingAcceptance(path);
    openScreen(screenName, { next: path, email: offer.email });
  }

  if (acceptance.isPending) {
    return <LoadingState />;
  }
  return (
    <>
      <Card style={{ alignItems: 'center', padding: spacing.xl }}>
        <Avatar name={offer.schoolName} size={72} />
        <Stack gap="none">
          <Text variant="secondary" color="muted" align="center">
            {t('offerCaption')}
          </Text>
          <Text variant="title" align="center" headingLevel={2}>
            {offer.schoolName}
          </Text>
        </Stack>
        <Text color="muted" align="center">
          {t(`${offer.role}Offer`)}
        </Text>
      </Card>
      {account ? (
        <>
          <Button variant="filled" label={acceptLabel} onPress={onAccept} />
          <AlternativeAction
            prompt={t('signedInAs', { email: account.email })}
            label={t('useAnotherAccount')}
            onPress={signOut}
          />
        </>
      ) : (
        <>
          <Button variant="filled" label={t('register')} onPress={() => acceptAsVisitor('Register')} />
          <AlternativeAction
            prompt={t('hasAccount')}
            label={t('signIn')}
            onPress={() => acceptAsVisitor('SignIn')}
          />
        </>
      )}
    </>
  );
}
