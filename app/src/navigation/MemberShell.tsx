import { useNavigationState } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Row, Stack } from '../ui/layout/Stack';
import { useLayout } from '../ui/theme/useLayout';
import { appFeatures } from './appFeatures';
import { Sidebar } from './Sidebar';

/** Screens stay mounted in tabs and under the stack, so returning to one triggers no refetch itself. */
function useRefetchOnNavigation(): void {
  const queryClient = useQueryClient();
  const position = useNavigationState(
    (state) => `${state.index}:${state.routes[state.index]?.state?.index ?? 0}`,
  );
  useEffect(() => {
    void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
  }, [queryClient, position]);
}

export function MemberShell({ children }: { children: ReactNode }): ReactElement {
  const { isWide } = useLayout();
  useRefetchOnNavigation();
  return (
    <Row fills gap="none" align="stretch">
      {isWide && <Sidebar />}
      <Stack fills gap="none">
        {children}
      </Stack>
      {appFeatures.map(({ Background }, index) => Background && <Background key={index} />)}
    </Row>
  );
}
