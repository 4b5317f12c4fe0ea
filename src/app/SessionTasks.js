import { useLanguageSync } from '../features/language/useLanguageSync';

/** Runs the background work of a signed-in user, for as long as the session lasts. */
export function SessionTasks() {
  useLanguageSync();
  return null;
}
