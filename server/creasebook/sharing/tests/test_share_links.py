import re
from datetime import UTC, datetime, timedelta
from unittest.mock import patch
from uuid import uuid4

import pytest
from django.db import IntegrityError
from django.utils import timezone

from creasebook.accounts.tests.factories import create_client
from creasebook.common.tests.helpers import get_error, get_invalid_fields, get_sorted_statuses, run_in_parallel
from creasebook.sharing.tests.factories import ActiveShareLinkFactory, ShareLinkFactory


def post_invite(client, relation="coach"):
    return client.post("/shares", {"relation": relation})


def list_links(client):
    return client.get("/shares").json()["results"]


class TestInviting:
    def test_invite_is_pending_for_seven_days(self, goaltender, time_machine):
        time_machine.move_to(datetime(2026, 1, 10, 9, tzinfo=UTC), tick=False)

        link = post_invite(create_client(goaltender)).json()

        assert (link["status"], link["viewerName"], link["expiresAt"]) == ("pending", None, "2026-01-17T09:00:00.000Z")

    def test_codes_have_six_unambiguous_characters(self, goaltender_client):
        codes = [post_invite(goaltender_client).json()["code"] for _ in range(40)]

        assert all(re.fullmatch("[2-9A-HJKMNP-Z]{6}", code) for code in codes)

    def test_code_collision_generates_another_code(self, goaltender_client):
        ShareLinkFactory(code="AAAAAA")

        with patch("creasebook.sharing.services.get_random_string", side_effect=["AAAAAA", "BBBBBB"]):
            assert post_invite(goaltender_client).json()["code"] == "BBBBBB"

    def test_unknown_relation_is_refused(self, goaltender_client):
        assert get_invalid_fields(post_invite(goaltender_client, "friend")) == ["relation"]

    @pytest.mark.django_db(transaction=True)
    def test_parallel_invites_stop_at_50_open_links(self, goaltender):
        ActiveShareLinkFactory(owner=goaltender)
        ShareLinkFactory.create_batch(48, owner=goaltender)

        responses = run_in_parallel(post_invite, [create_client(goaltender) for _ in range(3)])

        assert get_sorted_statuses(responses) == [201, 400, 400]

    def test_51st_open_link_is_limit_exceeded(self, goaltender, goaltender_client):
        ShareLinkFactory.create_batch(50, owner=goaltender)

        assert get_error(post_invite(goaltender_client)) == (400, "limit_exceeded")

    def test_expired_and_revoked_links_do_not_count(self, goaltender, goaltender_client):
        ShareLinkFactory.create_batch(49, owner=goaltender)
        ShareLinkFactory(owner=goaltender, status="revoked")
        ShareLinkFactory(owner=goaltender, expires_at=timezone.now() - timedelta(days=1))

        assert post_invite(goaltender_client).status_code == 201


class TestListing:
    def test_viewer_sees_the_owner_name_and_catching_hand(self, viewer, viewer_client):
        ActiveShareLinkFactory(viewer=viewer, owner__display_name="Demo Goalie", owner__catching_hand="right")

        [link] = list_links(viewer_client)

        assert (link["ownerName"], link["ownerCatchingHand"]) == ("Demo Goalie", "right")

    def test_owner_sees_links_of_every_status(self, goaltender, goaltender_client):
        ShareLinkFactory(owner=goaltender)
        ActiveShareLinkFactory(owner=goaltender, viewer__display_name="Demo Parent")
        ActiveShareLinkFactory(owner=goaltender, viewer__display_name="Demo Coach", status="revoked")

        viewer_names = {link["status"]: link["viewerName"] for link in list_links(goaltender_client)}

        assert viewer_names == {"pending": None, "active": "Demo Parent", "revoked": "Demo Coach"}

    def test_viewer_sees_no_other_link_of_the_owner(self, viewer, viewer_client):
        own_link = ActiveShareLinkFactory(viewer=viewer)
        ShareLinkFactory(owner=own_link.owner)
        ActiveShareLinkFactory(owner=own_link.owner)

        assert [link["id"] for link in list_links(viewer_client)] == [str(own_link.id)]

    def test_query_count_does_not_grow_with_the_links(self, viewer, viewer_client, django_assert_num_queries):
        ActiveShareLinkFactory.create_batch(20, viewer=viewer)

        with django_assert_num_queries(2):
            list_links(viewer_client)


@pytest.mark.django_db
class TestRevoking:
    @pytest.mark.parametrize("party", ["owner", "viewer"])
    def test_either_party_ends_read_access(self, viewer, viewer_client, party):
        link = ActiveShareLinkFactory(viewer=viewer)

        create_client(getattr(link, party)).delete(f"/shares/{link.id}")

        assert get_error(viewer_client.get("/changes", {"ownerId": link.owner_id})) == (403, "no_access")
        assert list_links(viewer_client) == []

    def test_retry_after_a_lost_response_succeeds(self, viewer, viewer_client):
        link = ActiveShareLinkFactory(viewer=viewer)

        assert [viewer_client.delete(f"/shares/{link.id}").status_code for _ in range(2)] == [204, 204]

    def test_unknown_link_is_404(self, goaltender_client):
        assert get_error(goaltender_client.delete(f"/shares/{uuid4()}")) == (404, "not_found")


def test_database_refuses_a_second_active_link(goaltender, viewer):
    ActiveShareLinkFactory(owner=goaltender, viewer=viewer)

    with pytest.raises(IntegrityError):
        ActiveShareLinkFactory(owner=goaltender, viewer=viewer)
