import environ
from django.core.exceptions import ImproperlyConfigured

env = environ.Env()


def get_required_value(name: str) -> str:
    """Return the environment variable `name`. An empty value counts as missing."""
    value: str = env.str(name, default="")
    if not value:
        raise ImproperlyConfigured(f"Set the {name} environment variable")
    return value
