"""The permission matrix: every route and method, called on the owner's data by five kinds of caller."""

import re

import pytest
from django.db import transaction
from rest_framework.schemas.generators import EndpointEnumerator
from rest_framework.test import APIClient

from creasebook.accounts.tests.factories import DeviceCredentialFactory, UserFactory, create_client
from creasebook.games.tests.payloads import build_final_game, build_game, build_season, build_shot, upload_records
from creasebook.sharing.tests.factories import ActiveShareLinkFactory, ShareLinkFactory

CALLERS = ["anonymous", "owner", "viewer", "revoked_viewer", "stranger"]

# One status for each of CALLERS.
EXPECTED_STATUSES = {
    "GET /health": (200, 200, 200, 200, 200),
    "POST /auth/session": (401, 401, 401, 401, 401),
    "DELETE /auth/session": (401, 204, 409, 409, 409),
    "POST /auth/recovery": (202, 202, 202, 202, 202),
    "POST /auth/recovery/verify": (410, 410, 410, 410, 410),
    "GET /me": (401, 200, 200, 200, 200),
    "PUT /me": (401, 200, 200, 200, 200),
    "DELETE /me": (401, 204, 204, 204, 204),
    "POST /me/email": (401, 202, 202, 202, 202),
    "POST /me/email/verify": (401, 410, 410, 410, 410),
    "GET /me/credentials": (401, 200, 200, 200, 200),
    "DELETE /me/credentials/{credential}": (401, 204, 404, 404, 404),
    "POST /devices": (401, 204, 204, 204, 204),
    "GET /alerts": (401, 200, 200, 200, 200),
    "GET /shares": (401, 200, 200, 200, 200),
    "POST /shares": (401, 201, 403, 403, 201),
    "POST /shares/redeem": (401, 400, 200, 410, 410),
    "DELETE /shares/{active_link}": (401, 204, 204, 403, 403),
    "DELETE /shares/{pending_link}": (401, 204, 403, 403, 403),
    "GET /seasons?ownerId={owner}": (401, 200, 200, 403, 403),
    "POST /seasons": (401, 201, 403, 403, 201),
    "GET /seasons/{season}": (401, 200, 200, 403, 403),
    "PUT /seasons/{season}": (401, 200, 403, 403, 403),
    "PATCH /seasons/{season}": (401, 200, 403, 403, 403),
    "DELETE /seasons/{season}": (401, 204, 403, 403, 403),
    "GET /games?ownerId={owner}": (401, 200, 200, 403, 403),
    "GET /games?seasonId={season}": (401, 200, 200, 200, 200),
    "POST /games": (401, 201, 403, 403, 403),
    "GET /games/{game}": (401, 200, 200, 403, 403),
    "PUT /games/{game}": (401, 200, 403, 403, 403),
    "PATCH /games/{game}": (401, 200, 403, 403, 403),
    "DELETE /games/{game}": (401, 204, 403, 403, 403),
    "GET /shots?gameId={game}": (401, 200, 200, 403, 403),
    "POST /shots": (401, 201, 403, 403, 403),
    "GET /shots/{shot}": (401, 200, 200, 403, 403),
    "PUT /shots/{shot}": (401, 200, 403, 403, 403),
    "PATCH /shots/{shot}": (401, 200, 403, 403, 403),
    "DELETE /shots/{shot}": (401, 204, 403, 403, 403),
    "POST /sync": (401, 200, 403, 403, 200),
    "GET /changes?ownerId={owner}": (401, 200, 200, 403, 403),
    "GET /achievements?ownerId={owner}": (401, 200, 200, 403, 403),
    "POST /exports": (401, 202, 403, 403, 202),
    "GET /exports/{export}": (401, 200, 404, 404, 404),
    "GET /exports/{export}/file": (401, 200, 404, 404, 404),
}

# Every name that the owner stores is this text, so that a leak shows in any response.
PRIVATE_TEXT = "Private"


class Scenario:
    def __init__(self):
        self.owner = UserFactory(display_name=PRIVATE_TEXT, email="owner@example.com")
        self.active_link = ActiveShareLinkFactory(owner=self.owner, viewer__achievement_alerts=True)
        revoked_link = ActiveShareLinkFactory(owner=self.owner, viewer__achievement_alerts=True)
        self.season = build_season(name=PRIVATE_TEXT)
        self.game = build_final_game(self.season, opponent=PRIVATE_TEXT)
        self.shot = build_shot(self.game)

        owner_client = create_client(self.owner)
        upload_records(owner_client, seasons=[self.season], games=[self.game], shots=[self.shot])
        owner_client.delete(f"/shares/{revoked_link.id}")

        self.clients = {
            "anonymous": APIClient(),
            "owner": owner_client,
            "viewer": create_client(self.active_link.viewer),
            "revoked_viewer": create_client(revoked_link.viewer),
            "stranger": create_client(UserFactory()),
        }
        self.path_ids = {
            "owner": self.owner.id,
            "credential": DeviceCredentialFactory(user=self.owner, device_name=PRIVATE_TEXT).id,
            "active_link": self.active_link.id,
            "pending_link": ShareLinkFactory(owner=self.owner).id,
            "season": self.season["id"],
            "game": self.game["id"],
            "shot": self.shot["id"],
            "export": owner_client.post("/exports").json()["id"],
        }

    def send_request(self, operation, caller):
        """Send one request and roll it back, so that every caller starts from the same database state."""
        method, path = operation.format(**self.path_ids).split()
        savepoint_id = transaction.savepoint()
        response = getattr(self.clients[caller], method.lower())(path, self.build_bodies().get(operation))
        transaction.savepoint_rollback(savepoint_id)
        return response

    def build_bodies(self):
        unknown_device = {"deviceSecret": "ab" * 32}
        return {
            "POST /auth/session": unknown_device,
            "POST /auth/recovery": {"email": self.owner.email},
            "POST /auth/recovery/verify": {"email": self.owner.email, "code": "000000", "userId": self.owner.id, **unknown_device},
            "POST /me/email": {"email": "new@example.com"},
            "POST /me/email/verify": {"code": "000000"},
            "POST /devices": {"token": "push-token", "platform": "ios"},
            "POST /shares": {"relation": "coach"},
            "POST /shares/redeem": {"code": self.active_link.code},
            "POST /seasons": build_season(),
            "PUT /seasons/{season}": self.season,
            "PATCH /seasons/{season}": {"name": "Renamed"},
            "POST /games": build_game(self.season),
            "PUT /games/{game}": self.game,
            "PATCH /games/{game}": {"opponent": "Renamed"},
            "POST /shots": build_shot(self.game),
            "PUT /shots/{shot}": self.shot,
            "PATCH /shots/{shot}": {"outcome": "goal"},
            "POST /sync": {"games": [{**self.game, "opponent": "Renamed"}]},
        }


@pytest.fixture
def scenario(db, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        return Scenario()


def normalize_operation(operation):
    """Remove the query string and the parameter names from `operation`."""
    return re.sub(r"\{\w+\}", "{}", operation.partition("?")[0])


def test_matrix_covers_every_route_and_method():
    routed_operations = [f"{method} {path}" for path, method, _view in EndpointEnumerator().get_api_endpoints()]

    assert set(map(normalize_operation, EXPECTED_STATUSES)) == set(map(normalize_operation, routed_operations))


@pytest.mark.parametrize("operation", EXPECTED_STATUSES)
def test_each_caller_gets_the_expected_status(scenario, operation):
    statuses = tuple(scenario.send_request(operation, caller).status_code for caller in CALLERS)

    assert statuses == EXPECTED_STATUSES[operation]


@pytest.mark.parametrize("caller", ["anonymous", "revoked_viewer", "stranger"])
def test_no_response_leaks_the_data_of_the_owner(scenario, caller):
    assert [operation for operation in EXPECTED_STATUSES if PRIVATE_TEXT in scenario.send_request(operation, caller).text] == []
