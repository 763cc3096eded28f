import type { ReactElement } from 'react';
import { useFormatters } from '../../i18n/useFormatters';
import { Stack } from '../../ui/layout/Stack';
import { Text } from '../../ui/Text';
import type { ColorName } from '../../ui/theme/colors';

interface AmountTextProps {
  amount: number;
  caption?: string | false;
  color?: ColorName;
  /** Puts a plus before a positive amount. */
  isSigned?: boolean;
  /** For an amount that does not count, such as a cancelled charge. */
  isStruckThrough?: boolean;
}

/** The amount at the end of a list row. */
export function AmountText({
  amount,
  caption,
  color,
  isSigned,
  isStruckThrough,
}: AmountTextProps): ReactElement {
  const { formatAmount } = useFormatters();
  const sign = isSigned && amount > 0 ? '+' : '';
  return (
    <Stack gap="none" align="flex-end">
      <Text
        isStrong
        isTabular
        align="right"
        color={isStruckThrough ? 'muted' : color}
        isStruckThrough={isStruckThrough}
      >
        {sign + formatAmount(amount)}
      </Text>
      {caption ? (
        <Text variant="caption" align="right" color="muted">
          {caption}
        </Text>
      ) : null}
    </Stack>
  );
}
