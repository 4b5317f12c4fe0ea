from bleibe.core.errors import ApiError


class InvalidPostcodeError(ApiError):
    code = "invalid_postcode"
    message = "A postcode has 5 digits in Germany, and 4 in Austria and Switzerland."
