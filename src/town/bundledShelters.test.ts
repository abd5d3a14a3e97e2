import { z } from 'zod';

import { bundledShelters } from './bundledShelters';
import { townConfig } from './townConfig';

const { west, south, east, north } = townConfig.boundingBox;

const shelterSchema = z.strictObject({
  id: z.uuid(),
  nameJa: z.string().min(1),
  nameKana: z.string(),
  names: z.record(z.string(), z.string()),
  addressJa: z.string(),
  districtId: z.string().nullable(),
  type: z.enum(['shelter', 'base']),
  designations: z.array(z.enum(['emergencySite', 'residentialShelter', 'welfareShelter'])),
  lat: z.number().min(south).max(north),
  lon: z.number().min(west).max(east),
  capacity: z.int().nullable(),
  hazards: z.array(z.enum(['flood', 'landslide', 'earthquake'])),
  facilities: z.array(z.enum(['stepFree', 'accessibleToilet', 'pets', 'generator'])),
});

it('bundles only well-formed shelters, inside the town and without a status', () => {
  const result = z.array(shelterSchema).safeParse(bundledShelters);

  expect(result.error?.issues).toBeUndefined();
});
