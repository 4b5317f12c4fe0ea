import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

const RECENT_POSITION = { maxAge: 2 * 60_000, requiredAccuracy: 1000 };

/** Asks for permission. Resolves to `{status: 'located' | 'denied' | 'unavailable', point}`. */
async function getCurrentPoint() {
  const { granted } = await requestForegroundPermissionsAsync();
  if (!granted) return { status: 'denied' };
  try {
    // A new fix can take many seconds indoors.
    const { coords } =
      (await getLastKnownPositionAsync(RECENT_POSITION)) ??
      (await getCurrentPositionAsync({ accuracy: Accuracy.Balanced }));
    return { status: 'located', point: { lat: coords.latitude, lng: coords.longitude } };
  } catch {
    return { status: 'unavailable' };
  }
}

export const location = { getCurrentPoint };
