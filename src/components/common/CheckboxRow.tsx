import { Icon } from './Icon';
import { PressableRow } from './PressableRow';
import { RowContent, type RowContentProps } from './RowContent';

interface CheckboxRowProps extends Omit<RowContentProps, 'icon' | 'leading'> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
}

export function CheckboxRow({
  isChecked,
  onChange,
  isDisabled = false,
  ...contentProps
}: CheckboxRowProps) {
  return (
    <PressableRow
      role="checkbox"
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
    >
      <RowContent
        titleColor={isDisabled ? 'textSecondary' : 'text'}
        {...contentProps}
        leading={
          <Icon
            name={isChecked ? 'check-box' : 'check-box-outline-blank'}
            color={isChecked && !isDisabled ? 'primary' : 'outline'}
          />
        }
      />
    </PressableRow>
  );
}
