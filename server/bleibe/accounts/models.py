from django.contrib.auth.base_user import AbstractBaseUser
from django.db import models
from django.db.models import F, Q
from django.db.models.functions import Lower
from django.utils import timezone

from bleibe.core.languages import Language

MAX_DISPLAY_NAME_LENGTH = 80
MAX_EMAIL_LENGTH = 254


def normalize_email(email: str) -> str:
    return email.strip().lower()


class Plan(models.TextChoices):
    FREE = "free"
    PLUS = "plus"


class User(AbstractBaseUser):
    # Users sign in with a mailed code.
    password = None  # type: ignore[assignment]
    last_login = None

    email = models.EmailField(max_length=MAX_EMAIL_LENGTH, unique=True)
    display_name = models.CharField(max_length=MAX_DISPLAY_NAME_LENGTH, blank=True)
    language = models.CharField(max_length=2, choices=Language.choices)
    is_moderator = models.BooleanField(default=False)
    # `plan` remains PLUS after `plan_expires_at`. Rules read `has_plus`.
    plan = models.CharField(max_length=4, choices=Plan.choices, default=Plan.FREE)
    plan_expires_at = models.DateTimeField(null=True, blank=True)
    letters_used_month = models.PositiveIntegerField(default=0)
    letters_month_key = models.CharField(max_length=7, blank=True)
    suspended_at = models.DateTimeField(null=True, blank=True)
    suspension_reason = models.TextField(blank=True)
    created_at = models.DateTimeField(default=timezone.now)

    USERNAME_FIELD = "email"

    class Meta:
        indexes = [
            models.Index(name="user_moderators", fields=["id"], condition=Q(is_moderator=True))
        ]
        constraints = [
            models.CheckConstraint(
                name="user_email_is_lowercase", condition=Q(email=Lower("email"))
            ),
            models.CheckConstraint(
                name="user_plus_has_expiry",
                condition=Q(plan=Plan.FREE) | Q(plan_expires_at__isnull=False),
            ),
        ]

    @property
    def is_suspended(self) -> bool:
        return self.suspended_at is not None

    @property
    def can_moderate(self) -> bool:
        return self.is_moderator and not self.is_suspended

    @property
    def has_plus(self) -> bool:
        return (
            self.plan == Plan.PLUS
            and self.plan_expires_at is not None
            and self.plan_expires_at > timezone.now()
        )


class SignInCode(models.Model):
    email = models.EmailField(max_length=MAX_EMAIL_LENGTH)
    # The language chosen on the sign-in screen, which becomes the account's.
    language = models.CharField(max_length=2, choices=Language.choices)
    code_hash = models.CharField(max_length=64)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    is_used = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [models.Index(name="sign_in_code_by_email", fields=["email", "created_at"])]


class Session(models.Model):
    """A token is valid only while its row exists."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="sessions")
    jti = models.CharField(max_length=32, unique=True)
    created_at = models.DateTimeField(default=timezone.now)
    expires_at = models.DateTimeField(db_index=True)


class Block(models.Model):
    """Stops messages and applications between two users, in both directions."""

    blocker = models.ForeignKey(User, models.CASCADE, related_name="blocks", db_index=False)
    blocked = models.ForeignKey(User, models.CASCADE, related_name="received_blocks")
    # How the blocker knows the other user: an applicant's name, or a lister's address.
    label = models.TextField()
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="block_unique", fields=["blocker", "blocked"]),
            models.CheckConstraint(name="block_has_two_users", condition=~Q(blocker=F("blocked"))),
        ]
