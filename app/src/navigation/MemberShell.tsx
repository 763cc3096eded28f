import type { ReactElement, ReactNode } from 'react';
import { Row, Stack } from '../ui/layout/Stack';
import { useLayout } from '../ui/theme/useLayout';
import { appFeatures } from './appFeatures';
import { Sidebar } from './Sidebar';

export function MemberShell({ children }: { children: ReactNode }): ReactElement {
  const { isWide } = useLayout();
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
