import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';

import {
  Button,
  FieldError,
  MAX_HEADER_FONT_SCALE,
  Screen,
  Text,
} from '../../../components/common';
import type {
  MapCamera,
  MapCoordinate,
} from '../../../components/maps/mapMessages';
import { TownMap } from '../../../components/maps/TownMap';
import { parseCoordinate } from './shelterForm';

/** About 0.1 m. */
const DECIMAL_PLACES = 6;

interface PinPickerProps {
  initialPin: MapCoordinate | null;
  camera: MapCamera;
  onConfirm: (pin: MapCoordinate) => void;
  onCancel: () => void;
}

/** Fills the screen, because a map that pans inside the form would capture its scrolling. */
export function PinPicker({
  initialPin,
  camera,
  onConfirm,
  onCancel,
}: PinPickerProps) {
  const { t } = useTranslation();
  const [pin, setPin] = useState(initialPin);
  const validPin =
    pin &&
    parseCoordinate(
      pin.lat.toFixed(DECIMAL_PLACES),
      pin.lon.toFixed(DECIMAL_PLACES),
    );
  const title = t('staffShelters.editor.placePin');

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onCancel}
    >
      <Screen
        isScrollable={false}
        title={title}
        onBack={onCancel}
        footer={
          <>
            {pin && !validPin ? (
              <FieldError message={t('staffShelters.editor.pinOutsideTown')} />
            ) : (
              <Text
                variant="secondary"
                color="textSecondary"
                align="center"
                maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              >
                {t('staffShelters.editor.pinHint')}
              </Text>
            )}
            <Button
              label={t('staffShelters.editor.usePosition')}
              isDisabled={!validPin}
              onPress={() => validPin && onConfirm(validPin)}
            />
          </>
        }
      >
        <TownMap
          label={title}
          camera={camera}
          pin={pin}
          onPinChange={setPin}
          style={styles.map}
        />
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
