import re

PLACEHOLDER = re.compile(r"{(\w+)}")


def fill_placeholders(value, get_fixture):
    match value:
        case dict():
            return {key: fill_placeholders(item, get_fixture) for key, item in value.items()}
        case list():
            return [fill_placeholders(item, get_fixture) for item in value]
        case str() if placeholder := PLACEHOLDER.fullmatch(value):
            return get_fixture(placeholder[1])
        case str():
            return PLACEHOLDER.sub(lambda placeholder: get_fixture(placeholder[1]), value)
    return value
