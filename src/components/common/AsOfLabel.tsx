import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import type { Instant } from '../../utils/time';
import { Text, type TextProps } from './Text';

interface AsOfLabelProps extends Omit<TextProps, 'children'> {
  asOf: Instant | null | undefined;
}

/** Shows "As of 2:09", or nothing for data that was never loaded. */
export function AsOfLabel({ asOf, ...props }: AsOfLabelProps) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();

  if (!asOf) {
    return null;
  }
  return (
    <Text variant="secondary" color="textSecondary" {...props}>
      {t('common.asOf', { time: formatTimestamp(asOf) })}
    </Text>
  );
}
