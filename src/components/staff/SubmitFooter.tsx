import { Button, FieldError } from '../common';

interface SubmitFooterProps {
  label: string;
  /** A translated failure that belongs to no field. */
  error: string | undefined;
  isBusy: boolean;
  onSubmit: () => void;
}

/** Keeps a failure next to its button, where the keyboard cannot cover it. */
export function SubmitFooter({
  label,
  error,
  isBusy,
  onSubmit,
}: SubmitFooterProps) {
  return (
    <>
      <FieldError message={error} />
      <Button label={label} isBusy={isBusy} onPress={onSubmit} />
    </>
  );
}
