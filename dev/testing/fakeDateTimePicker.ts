import { createElement } from 'react';

import type { DateTimePicker } from '@/lib/dependencies';

/** Tests choose a value with `fireEvent(screen.getByTestId('date-time-picker'), 'change', value)`. */
export const fakeDateTimePicker: DateTimePicker = {
  presentation: 'dialog',
  Component: (props) => createElement('DateTimePicker', { ...props, testID: 'date-time-picker' }),
};
