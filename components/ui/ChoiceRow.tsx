import type { ReactElement } from 'react';

import { CheckMark } from './Checkbox';
import { ListRow, type ListRowProps } from './ListRow';

interface ChoiceRowProps extends Pick<ListRowProps, 'title' | 'detail' | 'icon' | 'tone'> {
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress(): void;
}

export function ChoiceRow({ isChecked, onPress, ...rowProps }: ChoiceRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      aria-checked={isChecked}
      onPress={() => onPress()}
      trailing={<CheckMark isChecked={isChecked} />}
    />
  );
}
