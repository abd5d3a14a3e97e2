import i18next from 'i18next';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { Shelter } from '../../../api/shelters';
import type { Schemas } from '../../../api/types';
import type { MapCoordinate } from '../../../components/maps/mapMessages';
import { translationLanguages } from '../../../i18n/translationLanguages';
import { shelterHazards } from '../../../shelters/shelterFilters';
import { findDistrict, townConfig } from '../../../town/townConfig';
import { countCharacters } from '../../../utils/text';

export const MAX_TEXT_LENGTH = 200;
const MAX_CAPACITY = 10_000;
const CAPACITY_PATTERN = /^(\d+|\d{1,3}(,\d{3})+)$/;
const DEGREES_PATTERN = /^\d+(\.\d+)?$/;

export const shelterTypes = ['shelter', 'base'] as const;
export const designations = [
  'emergencySite',
  'residentialShelter',
  'welfareShelter',
] as const;
export const facilities = [
  'stepFree',
  'accessibleToilet',
  'pets',
  'generator',
] as const;

const textSchema = z
  .string()
  .trim()
  .refine(text => countCharacters(text) <= MAX_TEXT_LENGTH, 'too_long');

/** Japanese keyboards type full-width digits. */
const numberTextSchema = z
  .string()
  .transform(text => text.normalize('NFKC').trim());

function createDegreesSchema(min: number, max: number) {
  return numberTextSchema
    .transform(text => text.replace(',', '.'))
    .pipe(z.string().min(1, 'required').regex(DEGREES_PATTERN, 'invalid'))
    .transform(Number)
    .refine(degrees => degrees >= min && degrees <= max, {
      error: () => i18next.t('staffShelters.editor.outsideTown', { min, max }),
    });
}

const { south, north, west, east } = townConfig.boundingBox;
const coordinateSchema = z.object({
  lat: createDegreesSchema(south, north),
  lon: createDegreesSchema(west, east),
});

const capacityError = {
  error: () => i18next.t('staffShelters.editor.capacityRange'),
};

/** The rules of `ShelterInput` in `server/openapi.yaml`, from the form's text. */
export const shelterFormSchema = z.object({
  nameJa: textSchema.min(1, 'required'),
  nameKana: textSchema,
  names: z.record(z.string(), textSchema),
  addressJa: textSchema,
  districtId: z.string().nullable(),
  type: z.enum(shelterTypes),
  designations: z.array(z.enum(designations)),
  ...coordinateSchema.shape,
  capacity: numberTextSchema
    .refine(text => text === '' || CAPACITY_PATTERN.test(text), capacityError)
    .transform(text => (text === '' ? null : Number(text.replace(/,/g, ''))))
    .refine(
      capacity => capacity === null || capacity <= MAX_CAPACITY,
      capacityError,
    ),
  hazards: z.array(z.enum(shelterHazards)),
  facilities: z.array(z.enum(facilities)),
}) satisfies z.ZodType<Schemas['ShelterInput']>;

export type ShelterFormValues = z.input<typeof shelterFormSchema>;
export type ShelterForm = UseFormReturn<
  ShelterFormValues,
  unknown,
  z.output<typeof shelterFormSchema>
>;

/** Returns the values of `shelter`, or of a new shelter that is designated for nothing. */
export function toFormValues(shelter?: Shelter): ShelterFormValues {
  return {
    nameJa: shelter?.nameJa ?? '',
    nameKana: shelter?.nameKana ?? '',
    names: Object.fromEntries(
      translationLanguages.map(language => [
        language,
        shelter?.names[language] ?? '',
      ]),
    ),
    addressJa: shelter?.addressJa ?? '',
    districtId: findDistrict(shelter?.districtId ?? null)?.id ?? null,
    type: shelter?.type ?? 'shelter',
    designations: shelter?.designations ?? [],
    lat: String(shelter?.lat ?? ''),
    lon: String(shelter?.lon ?? ''),
    capacity: String(shelter?.capacity ?? ''),
    hazards: shelter?.hazards ?? [],
    facilities: shelter?.facilities ?? [],
  };
}

/** Returns whether `shelter` already has every value of `input`. */
export function isInputSaved(
  input: Schemas['ShelterInput'],
  shelter: Shelter,
): boolean {
  return serializeValues({ ...shelter, ...input }) === serializeValues(shelter);
}

/** Sorts the lists, whose order has no meaning. */
function serializeValues(shelter: Shelter): string {
  return JSON.stringify(toFormValues(shelter), (_key, value: unknown) =>
    Array.isArray(value) ? value.map(String).sort() : value,
  );
}

/** Returns null unless both texts are degrees inside the town. */
export function parseCoordinate(
  lat: string,
  lon: string,
): MapCoordinate | null {
  return coordinateSchema.safeParse({ lat, lon }).data ?? null;
}
