import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';

import { useTheme } from '../../theme';

/** An activity indicator that screen readers announce as "Loading". */
export function Spinner(props: Pick<ActivityIndicatorProps, 'size' | 'style'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  // React Native does not translate `aria-label` on this component.
  return (
    <ActivityIndicator
      {...props}
      accessibilityLabel={t('common.loading')}
      color={colors.primary}
    />
  );
}
