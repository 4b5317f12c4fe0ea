from django.core.management import CommandError

from bleibe.accounts.models import User, normalize_email


def get_user_by_email(email: str) -> User:
    try:
        return User.objects.get(email=normalize_email(email))
    except User.DoesNotExist:
        raise CommandError(f"No account has the email {email!r}. It must sign in once.") from None
