import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RowsCard } from '../Card';
import { ChoiceRow } from '../ChoiceRow';
import type { Option } from '../PillSelector';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> {
  title: string;
  message?: string;
  options: readonly (Option<Value> & { detail?: string })[];
  value: Value;
  onChange(value: Value): void;
  /** Also called after a choice. */
  onDismiss(): void;
}

export function OptionSheet<Value>({
  title,
  message,
  options,
  value,
  onChange,
  onDismiss,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet title={title} message={message} onDismiss={onDismiss}>
      <View role="radiogroup" aria-label={title}>
        <RowsCard>
          {options.map((option) => (
            <ChoiceRow
              key={String(option.value)}
              role="radio"
              title={option.label}
              detail={option.detail}
              isChecked={option.value === value}
              onPress={() => {
                onDismiss();
                onChange(option.value);
              }}
            />
          ))}
        </RowsCard>
      </View>
    </Sheet>
  );
}
