from django.db import models


class Language(models.TextChoices):
    GERMAN = "de"
    ENGLISH = "en"
    TURKISH = "tr"
    RUSSIAN = "ru"
    UKRAINIAN = "uk"
    ARABIC = "ar"
    POLISH = "pl"
    FRENCH = "fr"
    ITALIAN = "it"
    ROMANIAN = "ro"
    CROATIAN = "hr"
    PERSIAN = "fa"
