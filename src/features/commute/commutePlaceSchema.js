import { z } from 'zod';

import { CreateCommutePlaceBody } from '../../api/generated/schemas';
import { createTextSchema } from '../../components/form/fieldSchemas';
import { parsePostcode } from '../../utils/parsers';

const apiShape = CreateCommutePlaceBody.shape;

function getLocationError({ locationType, country, postcode, point }) {
  if (locationType === 'pin') return point ? null : { name: 'point', code: 'pin_required' };
  const code = postcode.trim() === '' ? 'required' : parsePostcode(postcode, country).errorCode;
  return code ? { name: 'postcode', code } : null;
}

function checkLocation(values, context) {
  const error = getLocationError(values);
  if (error) context.addIssue({ code: 'custom', path: [error.name], params: { code: error.code } });
}

export const commutePlaceSchema = z
  .object({
    label: createTextSchema(apiShape.label, { isRequired: true }),
    mode: apiShape.mode,
    locationType: z.enum(['postcode', 'pin']),
    country: apiShape.country,
    postcode: z.string(),
    point: z.object({ lat: z.number(), lng: z.number() }).nullable(),
  })
  // By default an invalid label would hide the location's error until the next attempt.
  .superRefine(checkLocation, { when: () => true });

/** `place` is undefined for a new place. */
export function createFormValues(place) {
  return {
    label: place?.label ?? '',
    mode: place?.mode ?? 'transit',
    locationType: place?.postcode === null ? 'pin' : 'postcode',
    country: place?.country ?? 'DE',
    postcode: place?.postcode ?? '',
    point: place ? { lat: place.lat, lng: place.lng } : null,
  };
}

export function createRequestBody({ label, mode, locationType, country, postcode, point }) {
  if (locationType === 'pin') return { label, mode, ...point };
  return { label, mode, country, postcode: parsePostcode(postcode, country).value };
}
