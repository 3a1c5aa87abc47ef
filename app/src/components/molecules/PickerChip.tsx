import {type ReactElement, useState} from 'react';
import {Chip} from '../atoms/Chip';
import {ChoiceRow} from './ChoiceRow';
import {RowGroup} from './RowGroup';
import {Sheet} from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
  /** Adds a first choice, whose value is null. */
  allLabel?: string;
  /** What the chip says while the value is null; `label` by default. */
  placeholder?: string;
  onNavy?: boolean;
}

export function PickerChip<Value extends string>({
  label,
  options,
  value,
  onChange,
  allLabel,
  placeholder = label,
  onNavy,
}: Props<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const choices: readonly Option<Value | null>[] = allLabel
    ? [{value: null, label: allLabel}, ...options]
    : options;
  const chosen = choices.find(choice => choice.value === value);
  return (
    <>
      <Chip
        opens
        onNavy={onNavy}
        label={chosen?.value ? chosen.label : placeholder}
        spokenLabel={chosen ? `${label}: ${chosen.label}` : label}
        selected={!!allLabel && value !== null}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={label} onClose={() => setOpen(false)}>
        <RowGroup role="radiogroup" aria-label={label}>
          {choices.map(choice => (
            <ChoiceRow
              key={choice.value}
              kind="radio"
              title={choice.label}
              subtitle={choice.detail}
              checked={choice === chosen}
              onChange={() => {
                setOpen(false);
                onChange(choice.value);
              }}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
