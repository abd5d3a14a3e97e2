import { bootstrapApp } from '../../../../test/bootstrapApp';
import { buildShelter } from '../../../../test/factories/shelters';
import { townConfig } from '../../../town/townConfig';
import {
  shelterFormSchema,
  type ShelterFormValues,
  toFormValues,
} from './shelterForm';

function parseForm(overrides: Partial<ShelterFormValues>) {
  return shelterFormSchema.safeParse({
    ...toFormValues(buildShelter()),
    ...overrides,
  });
}

beforeEach(() => bootstrapApp());

describe('shelterFormSchema', () => {
  it.each([
    ['', null],
    ['0', 0],
    ['１２０', 120],
    ['10,000', 10_000],
  ])('reads the capacity %j as %j', (capacity, expected) => {
    expect(parseForm({ capacity }).data?.capacity).toBe(expected);
  });

  it.each(['10001', '-1', '1.5', '1,5', 'many'])(
    'rejects the capacity %j',
    capacity => {
      expect(parseForm({ capacity }).error?.issues).toMatchObject([
        {
          path: ['capacity'],
          message: 'Enter a whole number from 0 to 10,000.',
        },
      ]);
    },
  );

  it.each(['36.05', ' 36,05 ', '３６．０５'])('reads the latitude %j', lat => {
    expect(parseForm({ lat }).data?.lat).toBe(36.05);
  });

  it("accepts a coordinate on the town's edge", () => {
    const { north, east } = townConfig.boundingBox;

    expect(parseForm({ lat: String(north), lon: String(east) }).success).toBe(
      true,
    );
  });

  it('counts the name in code points', () => {
    expect(parseForm({ nameJa: '𠮷'.repeat(200) }).success).toBe(true);
    expect(parseForm({ nameJa: '𠮷'.repeat(201) }).success).toBe(false);
  });
});
