import type { Language } from '../../i18n/languages';
import { Chip } from './Chip';
import { ChipGroup } from './ChipGroup';
import type { IconName } from './Icon';

interface ChipSelectProps<Value> {
  /** The accessible name. */
  label: string;
  options: readonly {
    value: Value;
    label: string;
    icon?: IconName;
    language?: Language;
  }[];
  value: Value;
  onChange: (value: Value) => void;
  isScrollable?: boolean;
}

/** A group of chips of which exactly one is selected. */
export function ChipSelect<Value>({
  label,
  options,
  value,
  onChange,
  isScrollable,
}: ChipSelectProps<Value>) {
  return (
    <ChipGroup role="radiogroup" label={label} isScrollable={isScrollable}>
      {options.map(({ value: optionValue, ...chipProps }) => (
        <Chip
          key={String(optionValue)}
          {...chipProps}
          role="radio"
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
        />
      ))}
    </ChipGroup>
  );
}
