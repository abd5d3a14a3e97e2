import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, shadows, useTheme } from '../../theme';
import { IconButton } from '../common';

interface ZoomButtonsProps {
  onZoomIn: () => void;
  onZoomOut: () => void;
  canZoomIn?: boolean;
  canZoomOut?: boolean;
  isHorizontal?: boolean;
}

/** The alternative to pinching, floating over a map or a document. */
export function ZoomButtons({
  onZoomIn,
  onZoomOut,
  canZoomIn = true,
  canZoomOut = true,
  isHorizontal = false,
}: ZoomButtonsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.group,
        isHorizontal && styles.horizontal,
        { backgroundColor: colors.surface, outlineColor: colors.border },
      ]}
    >
      <IconButton
        icon="add"
        color="text"
        label={t('shelters.map.zoomIn')}
        isDisabled={!canZoomIn}
        onPress={onZoomIn}
      />
      <IconButton
        icon="remove"
        color="text"
        label={t('shelters.map.zoomOut')}
        isDisabled={!canZoomOut}
        onPress={onZoomOut}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    borderRadius: radii.pill,
    outlineWidth: 1,
    outlineStyle: 'solid',
    ...shadows.raised,
  },
  horizontal: { flexDirection: 'row-reverse' },
});
