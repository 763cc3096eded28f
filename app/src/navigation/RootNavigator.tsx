import { lazy, Suspense, useState, type ComponentType, type ReactElement } from 'react';
import { useAudience, useCaller } from '../session/useSession';
import { useSessionSync } from '../session/useSessionSync';
import { ScreenChromeContext, type ScreenChrome } from '../ui/screen/screenChrome';
import { LoadingState } from '../ui/state/QueryView';
import { publicScreens } from './publicScreens';
import { ScreenStack } from './ScreenStack';

// A separate chunk on the web, so that a visitor downloads only the public screens.
const LazySignedInNavigator = lazy(() => import('./SignedInNavigator'));
let preloadedSignedInNavigator: ComponentType | undefined;

const VISITOR_CHROME: ScreenChrome = { rootScreenNames: ['Welcome'], tabScreenNames: [] };

/** Lets a signed-in user's first render skip the Suspense fallback, which React keeps for 300 ms. */
export async function preloadSignedInNavigator(): Promise<void> {
  preloadedSignedInNavigator = (await import('./SignedInNavigator')).default;
}

export function RootNavigator(): ReactElement {
  const audience = useAudience();
  const { membershipId, previewGuardianId } = useCaller();
  const [SignedInNavigator] = useState(() => preloadedSignedInNavigator ?? LazySignedInNavigator);
  useSessionSync();

  if (audience === 'visitor') {
    return (
      <ScreenChromeContext value={VISITOR_CHROME}>
        <ScreenStack
          rootRouteName="Welcome"
          screens={publicScreens.filter(({ audiences }) => audiences.includes('visitor'))}
        />
      </ScreenChromeContext>
    );
  }
  return (
    <Suspense fallback={<LoadingState />}>
      <SignedInNavigator key={`${membershipId}:${previewGuardianId}`} />
    </Suspense>
  );
}
