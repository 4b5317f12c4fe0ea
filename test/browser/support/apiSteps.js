import { getSamplePhotoPaths } from './listerSteps.js';

export const [SAMPLE_PHOTO_PATH] = getSamplePhotoPaths('living_room_01');

/** Submits a 58 m² flat in Berlin through the API client `lister`, and returns the listing. */
export async function submitListing(lister, { availableFrom, coldRent = 880 }) {
  const photo = await lister.uploadFile(SAMPLE_PHOTO_PATH, 'photo');
  const { id } = await lister.post('/listings', {
    type: 'flat',
    country: 'DE',
    city: 'Berlin',
    postcode: '10437',
    street: 'Gaudystraße 12',
    areaM2: 58,
    rooms: 2,
    coldRent,
    utilities: 210,
    deposit: 2640,
    availableFrom,
    registrationPossible: true,
    photoRefs: [photo.fileRef],
  });
  return lister.post(`/listings/${id}/submit`);
}

/** `moderator` is the API client of a moderator. */
export async function approveListing(moderator, { id, revision }) {
  await moderator.post(`/moderation/listings/${id}/approve`, { revision });
}
