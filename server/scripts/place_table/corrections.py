"""Errors in the sources that no general rule detects."""

# Districts that the postcode rows list as towns, by (postcode, place name).
CITY_BY_DISTRICT = {
    ("01108", "Marsdorf"): "Dresden",
    ("01108", "Weixdorf"): "Dresden",
    ("01109", "Hellerau"): "Dresden",
    ("01109", "Klotzsche"): "Dresden",
    ("01109", "Wilschdorf"): "Dresden",
    ("04178", "Burghausen"): "Leipzig",
    ("04328", "Sellerhausen-Stünz"): "Leipzig",
    ("13047", "Reinickendorf"): "Berlin",
    ("14476", "Neu Fahrland"): "Potsdam",
    ("55246", "Mainz-Kostheim"): "Wiesbaden",
    ("55252", "Mainz-Kastel"): "Wiesbaden",
    ("6020", "Amras"): "Innsbruck",
    ("6020", "Arzl"): "Innsbruck",
    ("6020", "Hötting"): "Innsbruck",
    ("6020", "Mühlau"): "Innsbruck",
    ("6020", "Pradl"): "Innsbruck",
    ("6020", "Vill"): "Innsbruck",
    ("6020", "Wilten"): "Innsbruck",
}

CORRECTED_CITY_NAMES = {
    # An island 100 km from the city that it belongs to.
    "Hamburg Neuwerk": "Neuwerk",
    "Stadt Geesthacht": "Geesthacht",
    "Stadt Neukirchen-Vluyn": "Neukirchen-Vluyn",
}

# Villages, by (postcode, name), whose gazetteer match has the population of a much larger area.
MISMATCHED_VILLAGES = {
    ("3443", "Penzing"),
    ("7501", "Eisenzicken"),
    ("9062", "St. Peter"),
    ("9064", "St. Martin"),
}
