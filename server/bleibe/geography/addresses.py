from bleibe.geography.places import City


def format_address(*, street: str, postcode: str, city: City | None) -> str:
    """Return "Weserstraße 12, 12047 Berlin", without the parts that are missing."""
    locality = f"{postcode} {city.name if city else ''}".strip()
    return ", ".join(filter(None, [street, locality]))
