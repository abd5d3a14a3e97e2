import { z } from 'zod';

import type { Schemas } from '../../../api/types';
import { getDayIndex } from '../../../utils/time';
import { toInstant, type TownDateTime } from './townDateTime';

type TemplateParameter = Schemas['TemplateParameter'];

const dateTimeSchema = z.object({
  dayIndex: z.number(),
  minuteOfDay: z.number().nullable(),
});

const valuesSchema = z.object({
  districtIds: z.array(z.string()),
  shelterIds: z.array(z.string()),
  startsAt: dateTimeSchema,
  endsAt: dateTimeSchema,
});

export type TemplateFormValues = z.infer<typeof valuesSchema>;

export function createEmptyValues(now: number): TemplateFormValues {
  const today = { dayIndex: getDayIndex(now), minuteOfDay: null };
  return { districtIds: [], shelterIds: [], startsAt: today, endsAt: today };
}

/** Requires a value for each of `parameters`, and an end that is after the start. */
export function createTemplateFormSchema(parameters: TemplateParameter[]) {
  return valuesSchema.superRefine((values, context) => {
    for (const parameter of parameters) {
      if (isEmpty(values[parameter])) {
        context.addIssue({
          code: 'custom',
          path: [parameter],
          message: 'required',
        });
      } else if (
        parameter === 'endsAt' &&
        toInstant(values.endsAt) <= toInstant(values.startsAt)
      ) {
        context.addIssue({
          code: 'custom',
          path: [parameter],
          message: 'out_of_range',
        });
      }
    }
  });
}

export function toTemplateArguments(
  values: TemplateFormValues,
  parameters: TemplateParameter[],
): Schemas['TemplateArguments'] {
  return Object.fromEntries(
    parameters.map(parameter => {
      const value = values[parameter];
      return [
        parameter,
        Array.isArray(value) ? value : new Date(toInstant(value)).toISOString(),
      ];
    }),
  );
}

function isEmpty(value: string[] | TownDateTime): boolean {
  return Array.isArray(value) ? value.length === 0 : value.minuteOfDay === null;
}
