import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from './Text';

/** A field's translated validation message, announced when it appears. */
export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <Text role="alert" variant="secondary" weight="medium" color="emergency">
      {message}
    </Text>
  );
}
