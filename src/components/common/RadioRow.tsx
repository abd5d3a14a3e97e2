import { Icon } from './Icon';
import { PressableRow } from './PressableRow';
import { RowContent, type RowContentProps } from './RowContent';

interface RadioRowProps extends Omit<RowContentProps, 'trailing'> {
  isSelected: boolean;
  onSelect: () => void;
}

/** One option of a `<ListGroup role="radiogroup">`. */
export function RadioRow({
  isSelected,
  onSelect,
  ...contentProps
}: RadioRowProps) {
  return (
    <PressableRow
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect()}
    >
      <RowContent
        isTitleStrong={isSelected}
        {...contentProps}
        trailing={
          <Icon
            name={isSelected ? 'check-circle' : 'radio-button-unchecked'}
            color={isSelected ? 'primary' : 'outline'}
          />
        }
      />
    </PressableRow>
  );
}
