import type { ReactElement } from 'react';
import { useScreenParams } from '../../../navigation/useScreenNavigation';
import { Screen } from '../../../ui/screen/Screen';
import { FamilyDetail } from './FamilyDetail';
import { useGuardiansMessages } from './messages';

export function FamilyDetailScreen(): ReactElement {
  const t = useGuardiansMessages();
  const { guardianId } = useScreenParams<'FamilyDetail'>();
  return (
    <Screen title={t('family')}>
      <FamilyDetail guardianId={guardianId} />
    </Screen>
  );
}
