from django.conf import settings
from django.db import models

from bleibe.applications.models import Application
from bleibe.listings.models import Listing


class Translation(models.Model):
    """A cached translation. It is deleted with the listing, application or user that it is from."""

    cache_key = models.CharField(max_length=64, unique=True)
    text = models.TextField()
    listing = models.ForeignKey(Listing, models.CASCADE, null=True, related_name="translations")
    application = models.ForeignKey(
        Application, models.CASCADE, null=True, related_name="translations"
    )
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.CASCADE, null=True, related_name="translations"
    )
    expires_at = models.DateTimeField(db_index=True)
