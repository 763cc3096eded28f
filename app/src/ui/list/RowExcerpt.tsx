import type { ReactElement } from 'react';
import { Text } from '../Text';

interface RowExcerptProps {
  text: string | null;
  lineCount?: number;
}

/** A child of ListRow that takes its own lines, cut after `lineCount`. */
export function RowExcerpt({ text, lineCount }: RowExcerptProps): ReactElement | null {
  return text ? (
    <Text variant="secondary" numberOfLines={lineCount} style={{ width: '100%' }}>
      {text}
    </Text>
  ) : null;
}
