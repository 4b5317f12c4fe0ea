from functools import partial

import pytest

from bleibe.applications.tests.parallel import run_in_parallel
from bleibe.applications.tests.requests import patch_application, post_application

pytestmark = pytest.mark.django_db(transaction=True)


def test_twenty_parallel_sends_create_one_application(create_client, seeker, listing):
    responses = run_in_parallel(
        [partial(post_application, create_client(seeker), listing) for _ in range(20)]
    )

    assert sorted(response.status_code for response in responses) == [200] * 19 + [201]
    assert listing.applications.count() == 1


def test_parallel_withdrawal_and_acceptance_have_one_winner(
    seeker_client, lister_client, application
):
    responses = run_in_parallel(
        [
            partial(patch_application, seeker_client, application, status="withdrawn"),
            partial(patch_application, lister_client, application, status="accepted"),
        ]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert application.status_changes.count() == 2


def test_send_in_parallel_with_closing_leaves_no_open_application(
    seeker_client, lister_client, listing
):
    run_in_parallel(
        [
            partial(post_application, seeker_client, listing),
            partial(lister_client.post, f"/listings/{listing.pk}/close"),
        ]
    )

    assert not listing.applications.exclude(status="declined").exists()
