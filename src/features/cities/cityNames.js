/** A stored city's `localizedName` is in the language of the time at which it was loaded. */
export function getCityName(city, languageCode) {
  return city.namesByLanguage[languageCode] ?? city.name;
}
