import type { EnrolmentRequest } from '@attendance/contract';
import type { ReactElement } from 'react';
import { Avatar } from '../../../ui/Avatar';
import { CheckRow } from '../../../ui/controls/CheckRow';
import { ListRow } from '../../../ui/list/ListRow';
import { RequestBadges } from './RequestBadges';
import { useRequestTexts } from './useRequestTexts';

interface RequestRowProps {
  request: EnrolmentRequest;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  onPress: () => void;
}

export function RequestRow({ request, isChecked, onPress }: RequestRowProps): ReactElement {
  const { childText, groupText } = useRequestTexts(request);
  return isChecked === undefined ? (
    <ListRow
      leading={<Avatar name={request.childName} />}
      title={childText}
      subtitle={groupText}
      onPress={onPress}
    >
      <RequestBadges request={request} />
    </ListRow>
  ) : (
    <CheckRow label={childText} description={groupText} isChecked={isChecked} onChange={onPress}>
      <RequestBadges request={request} />
    </CheckRow>
  );
}
