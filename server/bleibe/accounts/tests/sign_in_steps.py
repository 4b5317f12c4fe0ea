import re

from django.core import mail

EMAIL = "olena@example.test"


def request_code(client, email=EMAIL, language="en", **options):
    return client.post("/auth/request-code", {"email": email, "language": language}, **options)


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", {"email": email, "code": code})


def find_code(text):
    return re.search(r"[0-9]{6}", text).group()


def obtain_code(client, email=EMAIL, language="en"):
    request_code(client, email, language)
    return find_code(mail.outbox[-1].body)


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"
