import { z } from 'zod';

import { ListListingsQueryParams } from '../../api/generated/schemas';
import { createChoiceSchema, createTextSchema } from '../../components/form/fieldSchemas';
import { parseAmount, parseArea } from '../../utils/parsers';

const { shape } = ListListingsQueryParams;

export const filterFormSchema = z.object({
  country: createChoiceSchema(shape.country),
  radiusKm: shape.radiusKm,
  types: shape.type,
  maxWarmRent: createTextSchema(shape.maxWarmRent, { parse: parseAmount }),
  minArea: createTextSchema(shape.minArea, { parse: parseArea }),
  minRooms: createChoiceSchema(shape.minRooms),
  availableFrom: createChoiceSchema(shape.availableFrom),
  registration: shape.registration,
});

export function convertFiltersToFormValues({ city, maxWarmRent, minArea, ...choices }) {
  return { ...choices, maxWarmRent: String(maxWarmRent ?? ''), minArea: String(minArea ?? '') };
}
