const NUMBER_INPUT_FORMAT = { useGrouping: false, maximumFractionDigits: 2 };
const FORM_FIELD_NAMES = { cityId: 'city', lat: 'pin', lng: 'pin', photoRefs: 'photos' };

export function formatNumberInput(value, formatNumber) {
  return typeof value === 'number' ? formatNumber(value, NUMBER_INPUT_FORMAT) : '';
}

/** Returns the form's values for `listing`, or those of an empty form without one. */
export function createFormValues(listing = {}, formatNumber) {
  const point = { lat: listing.lat, lng: listing.lng };
  const toText = (value) => formatNumberInput(value, formatNumber);
  return {
    type: listing.type ?? 'flat',
    country: listing.country ?? 'DE',
    postcode: listing.postcode ?? '',
    city: listing.cityId ? { id: listing.cityId, name: listing.localizedCity, point } : null,
    street: listing.street ?? '',
    district: listing.district ?? '',
    pin: listing.isLocationExact ? point : null,
    photos: (listing.photoRefs ?? []).map((fileRef, index) => ({
      ...listing.photos[index],
      fileRef,
    })),
    unfinishedUploadCount: 0,
    areaM2: toText(listing.areaM2),
    rooms: toText(listing.rooms),
    coldRent: toText(listing.coldRent),
    utilities: toText(listing.utilities),
    deposit: toText(listing.deposit),
    availableFrom: listing.availableFrom ?? null,
    availableUntil: listing.availableUntil ?? null,
    registrationPossible: listing.registrationPossible ?? null,
    description: listing.description ?? '',
  };
}

/** Converts the parsed values to the body of `POST` and `PATCH /listings`. */
export function convertValuesToContent({ city, pin, photos, unfinishedUploadCount, ...values }) {
  return {
    ...values,
    cityId: city?.id ?? null,
    lat: pin?.lat ?? null,
    lng: pin?.lng ?? null,
    photoRefs: photos.map((photo) => photo.fileRef),
  };
}

/** Renames the server's field errors after the fields that show them. */
export function renameFieldErrors(fieldErrors = {}) {
  return Object.fromEntries(
    Object.entries(fieldErrors).map(([name, error]) => [FORM_FIELD_NAMES[name] ?? name, error]),
  );
}
