import type { ReactElement } from 'react';
import { useFormatters } from '../../i18n/useFormatters';
import { Tile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';

export function DateTile({ date }: { date: string }): ReactElement {
  const { formatDate } = useFormatters();
  return (
    <Tile tone="warning">
      <Text variant="secondary" isStrong isTabular color="warning">
        {Number(date.slice(8))}
      </Text>
      <Text variant="tab" color="warning">
        {formatDate(date, 'monthAbbreviation').toUpperCase()}
      </Text>
    </Tile>
  );
}
