import { useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Card,
  ChipSelect,
  FormTextField,
  Section,
  Text,
} from '../../../components/common';
import type { MapCoordinate } from '../../../components/maps/mapMessages';
import { STREET_ZOOM, TownMap } from '../../../components/maps/TownMap';
import { useLanguage } from '../../../i18n';
import { radii, spacing, useIsLargeText } from '../../../theme';
import { findDistrictIdAt } from '../../../town/districtLookup';
import { getDistrictName, townConfig } from '../../../town/townConfig';
import { PinPicker } from './PinPicker';
import { parseCoordinate, type ShelterForm } from './shelterForm';

export function LocationFields({ form }: { form: ShelterForm }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { control } = form;
  const [lat, lon] = useWatch({ control, name: ['lat', 'lon'] });

  const pin = parseCoordinate(lat, lon);
  const camera = { coordinates: pin ? [pin] : [], maxZoom: STREET_ZOOM };
  const districtOptions = [
    ...townConfig.districts.map(({ id }) => ({
      value: id,
      label: getDistrictName(id, language),
    })),
    { value: null, label: t('staffShelters.editor.noDistrict') },
  ];

  function applyPin(coordinate: MapCoordinate) {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('lat', String(coordinate.lat), options);
    form.setValue('lon', String(coordinate.lon), options);
    form.setValue(
      'districtId',
      findDistrictIdAt(coordinate) ?? form.getValues('districtId'),
      options,
    );
    setIsPickerVisible(false);
  }

  return (
    <Section title={t('staffShelters.fields.position')}>
      <Card style={styles.fields}>
        {pin && (
          <TownMap
            isInteractive={false}
            label={t('staffShelters.fields.position')}
            camera={camera}
            pin={pin}
            style={styles.map}
          />
        )}
        <Button
          variant="secondary"
          icon="edit-location-alt"
          label={t('staffShelters.editor.placePin')}
          onPress={() => setIsPickerVisible(true)}
        />
        <View style={[styles.fields, !isLargeText && styles.row]}>
          {(['lat', 'lon'] as const).map(name => (
            <View key={name} style={!isLargeText && styles.column}>
              <FormTextField
                control={control}
                name={name}
                label={t(`staffShelters.fields.${name}`)}
                inputMode="decimal"
              />
            </View>
          ))}
        </View>
        <FormTextField
          control={control}
          name="addressJa"
          label={t('staffShelters.fields.addressJa')}
          language="ja"
        />
        <View style={styles.districts}>
          <Text variant="label" color="textSecondary">
            {t('staffShelters.fields.districtId')}
          </Text>
          <Controller
            control={control}
            name="districtId"
            render={({ field }) => (
              <ChipSelect
                label={t('staffShelters.fields.districtId')}
                options={districtOptions}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </View>
      </Card>
      {isPickerVisible && (
        <PinPicker
          initialPin={pin}
          camera={camera}
          onConfirm={applyPin}
          onCancel={() => setIsPickerVisible(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  map: { height: 168, borderRadius: radii.control },
  districts: { gap: spacing.sm },
});
