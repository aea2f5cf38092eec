import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/hooks/ui/useTranslator';

/** From this amount on, the display size does not fit a 320-point screen. */
const LONG_AMOUNT = 1_000_000_000;

/** The one large number of a summary card. It shrinks rather than wraps. */
export function HeadlineAmount({ amount, testID }: { amount: number; testID?: string }): ReactElement {
  const { formatAmount } = useTranslator();
  return (
    <Text
      testID={testID}
      variant={amount < LONG_AMOUNT ? 'display' : 'title'}
      isTabular
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {formatAmount(amount)}
    </Text>
  );
}
