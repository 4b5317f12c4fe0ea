from datetime import timedelta

import pytest

from bleibe.listings.models import Listing
from bleibe.listings.tests.factories import ListingFactory
from bleibe.translations.models import Translation
from bleibe.translations.tasks import delete_expired_translations
from bleibe.translations.tests.requests import (
    get_source_texts,
    post_reply,
    post_translation,
    serve_translation,
)


@pytest.fixture(autouse=True)
def _serve_translation(model_server):
    serve_translation(model_server)


def test_readers_of_one_language_share_a_translation(user_client, seeker_client, model_server):
    listing = ListingFactory(description="Hell.")

    for client in (user_client, seeker_client):
        post_translation(client, listing, "listing_description")

    assert get_source_texts(model_server) == ["Hell."]


def test_another_language_is_translated_again(seeker_client, message, model_server):
    post_translation(seeker_client, message)
    seeker_client.patch("/account", {"language": "pl"})

    post_translation(seeker_client, message)

    assert len(model_server.log) == 2


def test_changed_text_is_translated_again(user_client, model_server):
    listing = ListingFactory(description="Hell.")
    post_translation(user_client, listing, "listing_description")
    Listing.objects.update(description="Ruhig.")

    post_translation(user_client, listing, "listing_description")

    assert get_source_texts(model_server) == ["Hell.", "Ruhig."]


@pytest.mark.parametrize(("day_count", "expected_count"), [(29, 1), (31, 0)])
def test_translation_expires_after_thirty_days(
    seeker_client, message, time_machine, day_count, expected_count
):
    time_machine.move_to(message.created_at)
    post_translation(seeker_client, message)
    time_machine.shift(timedelta(days=day_count))

    delete_expired_translations()

    assert Translation.objects.count() == expected_count


@pytest.mark.parametrize("party", ["sender", "recipient"])
def test_deletion_of_either_party_removes_a_message_translation(
    create_client, seeker_client, message, party
):
    assert post_translation(seeker_client, message).status_code == 200

    create_client(getattr(message, party)).delete("/account")

    assert not Translation.objects.exists()


def test_account_deletion_removes_a_reply_translation(seeker_client, message):
    assert post_reply(seeker_client, message.application, "Yes").status_code == 200

    seeker_client.delete("/account")

    assert not Translation.objects.exists()
