import environ
from django.core.exceptions import ImproperlyConfigured

env = environ.Env()


def get_required_value(name: str) -> str:
    """Return the environment variable `name`. An empty value counts as missing."""
    value: str = env.str(name, default="")
    if not value:
        raise ImproperlyConfigured(f"Set the {name} environment variable")
    return value


def get_public_url(allowed_hosts: list[str]) -> str:
    """Return `PUBLIC_URL`, or else the first exact name in `allowed_hosts` over HTTPS."""
    exact_hosts = [host for host in allowed_hosts if host != "*" and not host.startswith(".")]
    if exact_hosts and not env.str("PUBLIC_URL", default=""):
        return f"https://{exact_hosts[0]}"
    return get_required_value("PUBLIC_URL").rstrip("/")


def get_optional_link(name: str) -> str:
    """Return the URL in the environment variable `name`, or an empty string if it is unset."""
    url: str = env.str(name, default="").strip()
    if url and not url.startswith(("https://", "http://", "mailto:")):
        raise ImproperlyConfigured(f"{name} must start with https://, http:// or mailto:")
    return url
