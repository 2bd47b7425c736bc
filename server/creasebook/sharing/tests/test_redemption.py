from datetime import timedelta

import pytest
from django.utils import timezone

from creasebook.accounts.tests.factories import ViewerFactory, create_client
from creasebook.common.tests.helpers import get_error, get_invalid_fields, get_sorted_statuses, run_in_parallel
from creasebook.sharing.tests.factories import ActiveShareLinkFactory, ShareLinkFactory

CODE = "K7M2QX"
UNKNOWN_CODE = "ZZZZZZ"


def redeem_code(client, code=CODE):
    return client.post("/shares/redeem", {"code": code})


def redeem_unknown_codes(client, attempt_count):
    for _ in range(attempt_count):
        assert redeem_code(client, UNKNOWN_CODE).status_code == 404


def test_redeemed_code_grants_read_access(viewer_client):
    link = ShareLinkFactory(code=CODE)

    redeem_code(viewer_client)

    assert viewer_client.get("/changes", {"ownerId": link.owner_id}).status_code == 200


def test_code_is_accepted_as_typed(viewer, viewer_client):
    ShareLinkFactory(code=CODE)

    link = redeem_code(viewer_client, " k7m-2qx ").json()

    assert (link["status"], link["viewerId"]) == ("active", str(viewer.id))


def test_retry_after_a_lost_response_returns_the_same_link(viewer_client):
    ShareLinkFactory(code=CODE)
    link = redeem_code(viewer_client).json()

    response = redeem_code(viewer_client)

    assert (response.status_code, response.json()) == (200, link)


def test_expired_code_is_410(viewer_client):
    ShareLinkFactory(code=CODE, expires_at=timezone.now() - timedelta(seconds=1))

    assert get_error(redeem_code(viewer_client)) == (410, "code_invalid")


def test_revoked_code_is_410(viewer_client):
    ShareLinkFactory(code=CODE, status="revoked")

    assert get_error(redeem_code(viewer_client)) == (410, "code_invalid")


def test_revoked_viewer_cannot_reuse_the_code(viewer, viewer_client):
    ActiveShareLinkFactory(code=CODE, viewer=viewer, status="revoked")

    assert get_error(redeem_code(viewer_client)) == (410, "code_invalid")


def test_link_stays_active_after_its_code_expires(viewer, viewer_client):
    link = ActiveShareLinkFactory(viewer=viewer, expires_at=timezone.now() - timedelta(days=1))

    assert viewer_client.get("/changes", {"ownerId": link.owner_id}).status_code == 200


def test_unknown_code_is_404(viewer_client):
    assert get_error(redeem_code(viewer_client)) == (404, "code_not_found")


@pytest.mark.parametrize("code", ["K7M2Q", "K7M2QXX", "------", "K7M2Q\x00", 234567])
def test_malformed_code_is_refused(viewer_client, code):
    assert get_invalid_fields(redeem_code(viewer_client, code)) == ["code"]


def test_own_code_is_400(goaltender, goaltender_client):
    ShareLinkFactory(code=CODE, owner=goaltender)

    assert get_error(redeem_code(goaltender_client)) == (400, "own_code")


def test_second_code_of_a_linked_owner_is_409(goaltender, viewer, viewer_client):
    ActiveShareLinkFactory(owner=goaltender, viewer=viewer)
    ShareLinkFactory(code=CODE, owner=goaltender)

    assert get_error(redeem_code(viewer_client)) == (409, "already_linked")


class TestAttemptLimits:
    def test_ten_failures_block_a_valid_code_for_an_hour(self, viewer_client, frozen_clock):
        ShareLinkFactory(code=CODE)
        redeem_unknown_codes(viewer_client, 10)

        response = redeem_code(viewer_client)

        assert (get_error(response), response.headers["Retry-After"]) == ((429, "throttled"), "3600")

    def test_invalid_codes_count_as_failures(self, viewer_client):
        ShareLinkFactory(code=CODE, status="revoked")

        assert [redeem_code(viewer_client).status_code for _ in range(11)] == [410] * 10 + [429]

    def test_successful_redemptions_do_not_count(self, viewer_client):
        links = ShareLinkFactory.create_batch(12)

        assert [redeem_code(viewer_client, link.code).status_code for link in links] == [200] * 12

    def test_50_failures_block_every_account_on_that_ip(self, viewer_client):
        for other_viewer in ViewerFactory.create_batch(5):
            redeem_unknown_codes(create_client(other_viewer), 10)

        assert get_error(redeem_code(viewer_client)) == (429, "throttled")


@pytest.mark.django_db(transaction=True)
class TestParallelRedemptions:
    def test_failures_stop_at_ten(self, viewer):
        responses = run_in_parallel(redeem_code, [create_client(viewer) for _ in range(14)])

        assert get_sorted_statuses(responses) == [404] * 10 + [429] * 4

    def test_one_code_links_one_viewer(self):
        ShareLinkFactory(code=CODE)

        responses = run_in_parallel(redeem_code, [create_client(viewer) for viewer in ViewerFactory.create_batch(3)])

        assert get_sorted_statuses(responses) == [200, 410, 410]

    def test_two_codes_of_one_owner_make_one_link(self, goaltender, viewer):
        links = ShareLinkFactory.create_batch(2, owner=goaltender)

        responses = run_in_parallel(lambda link: redeem_code(create_client(viewer), link.code), links)

        assert get_sorted_statuses(responses) == [200, 409]
