import type { ReactElement } from 'react';
import { CheckMark } from './CheckMark';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface ChoiceSheetProps<Value> {
  title: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  /** Also called after a choice. */
  onClose(): void;
}

export function ChoiceSheet<Value extends string | number>({
  title,
  choices,
  value,
  onChange,
  onClose,
}: ChoiceSheetProps<Value>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListGroup>
        {choices.map((choice) => (
          <ListRow
            key={choice.value}
            role="radio"
            aria-checked={choice.value === value}
            title={choice.label}
            subtitle={choice.description}
            trailing={<CheckMark shape="radio" isChecked={choice.value === value} />}
            onPress={() => {
              onChange(choice.value);
              onClose();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
