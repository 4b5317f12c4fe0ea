import { z } from 'zod';

import { CreateListingBody } from '../../api/generated/schemas';
import { createChoiceSchema, createTextSchema } from '../../components/form/fieldSchemas';
import { parseAmount, parseArea, parsePostcode, parseRoomCount } from '../../utils/parsers';

const { shape } = CreateListingBody;

/** A submission requires most fields (`isRequired`); a draft requires none. */
export function createListingSchema({ country, type, isRequired }) {
  const createRequiredText = (name, parse) => createTextSchema(shape[name], { parse, isRequired });
  const createRequiredChoice = (schema) => createChoiceSchema(schema, { isRequired });
  return z.object({
    type: shape.type,
    country: shape.country,
    postcode: createRequiredText('postcode', (text) => parsePostcode(text, country)),
    city: createRequiredChoice(z.object({ id: shape.cityId })),
    street: createRequiredText('street'),
    district: createTextSchema(shape.district),
    pin: createChoiceSchema(z.object({ lat: shape.lat, lng: shape.lng })),
    photos: z
      .array(z.object({ fileRef: z.string() }))
      .refine((photos) => !isRequired || photos.length > 0, { params: { code: 'photo_required' } }),
    unfinishedUploadCount: z.number(),
    areaM2: createRequiredText('areaM2', parseArea),
    rooms: createRequiredText('rooms', parseRoomCount),
    coldRent: createRequiredText('coldRent', parseAmount),
    utilities: createRequiredText('utilities', parseAmount),
    deposit: createRequiredText('deposit', parseAmount),
    availableFrom: createRequiredChoice(shape.availableFrom),
    availableUntil: createChoiceSchema(shape.availableUntil, {
      isRequired: isRequired && type === 'sublet',
    }),
    registrationPossible: createRequiredChoice(shape.registrationPossible),
    description: createTextSchema(shape.description),
  });
}
