import type { ChildClass } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { Chips } from '../../../ui/controls/Chips';
import { FilterBar } from '../../../ui/controls/FilterBar';
import type { Option } from '../../../ui/controls/option';
import { useScheduleMessages } from '../messages';

/** Lists the children who have classes, by first name unless two share one. */
export function listChildOptions(classes: ChildClass[]): Option<string>[] {
  const namesById = new Map(classes.map(({ childId, childName }) => [childId, childName]));
  const getFirstName = (name: string): string => name.split(' ')[0] ?? name;
  const areFirstNamesUnique = new Set([...namesById.values()].map(getFirstName)).size === namesById.size;
  return [...namesById]
    .map(([value, name]) => ({ value, label: areFirstNamesUnique ? getFirstName(name) : name }))
    .sort((first, second) => first.label.localeCompare(second.label, 'pl'));
}

interface ChildFilterProps {
  options: Option<string>[];
  childId: string | null;
  onChange: (childId: string | null) => void;
}

export function ChildFilter({ options, childId, onChange }: ChildFilterProps): ReactElement | null {
  const t = useScheduleMessages();
  const common = useCommonMessages();
  return options.length > 1 ? (
    <FilterBar>
      <Chips
        label={common('child')}
        options={[{ value: null, label: t('allChildren') }, ...options]}
        value={childId}
        onChange={onChange}
      />
    </FilterBar>
  ) : null;
}
