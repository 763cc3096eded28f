import { StackActions, useNavigation } from '@react-navigation/native';
import { useServices } from '../../services';
import { useCaller } from '../../session/useSession';

/** Returns a function that opens the first screen of a membership that the server has just granted. */
export function useMembershipEntry(): (grant: { membershipId: string }) => Promise<void> {
  const { session } = useServices();
  const navigation = useNavigation();
  const caller = useCaller();
  return async ({ membershipId }) => {
    await session.reloadAccount(membershipId);
    // Only a change of membership replaces the navigator.
    if (membershipId === caller.membershipId) {
      navigation.dispatch(StackActions.popToTop());
    }
  };
}
