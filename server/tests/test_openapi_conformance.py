"""Sends valid and invalid requests generated from openapi.yaml to a server on loopback."""

import hypothesis
import pytest
import schemathesis
from django.conf import settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance, status_code_conformance

from creasebook.accounts.authentication import create_access_token
from creasebook.accounts.tests.factories import DeviceCredentialFactory
from creasebook.games.tests.payloads import build_deletion, build_final_game, build_game, build_shot

CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]

schema = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml", config=schemathesis.Config(seed=1))


@pytest.fixture
def send_case(live_server, goaltender):
    """A function that sends a case as the goaltender fixture, and checks the response against the schema."""
    headers = {"Authorization": f"Bearer {create_access_token(DeviceCredentialFactory(user=goaltender))}"}
    return lambda case: case.call_and_validate(base_url=live_server.url, headers=headers, checks=CHECKS)


def substitute_stored_ids(case, season, game, shot):
    """Replace generated ids with stored ones. Otherwise most requests would end at a 404."""
    record = {"/seasons/{id}": season, "/games/{id}": game, "/shots/{id}": shot}.get(case.path)
    if record:
        case.path_parameters["id"] = record["id"]
    if isinstance(case.body, dict) and case.meta.generation.mode.is_positive:
        parent_ids = {"seasonId": season["id"], "gameId": game["id"]}
        case.body = {name: parent_ids.get(name, value) for name, value in case.body.items()}


@schema.parametrize()
@hypothesis.settings(max_examples=10, database=None, deadline=None, suppress_health_check=list(hypothesis.HealthCheck))
def test_operation_returns_a_documented_response_and_no_5xx(case, send_case, season, game, shot):
    substitute_stored_ids(case, season, game, shot)

    send_case(case)


def test_sync_response_built_in_the_database_matches_the_schema(send_case, season, shot):
    final_game = build_final_game(season, minutesPlayed=22.5)
    shots = [
        build_shot(final_game, outcome="goal", shotType="slap", netZone="glove_high", deviceId=shot["id"]),
        build_shot(final_game, x=None, y=None),
        build_shot(final_game, x=2),
    ]
    body = {"games": [final_game], "shots": shots, "deletions": [build_deletion("game", build_game(season))]}

    response = send_case(schema["/sync"]["POST"].Case(body=body)).json()

    assert [len(response[key]) for key in ("seasons", "games", "deletions", "rejections")] == [1, 2, 1, 1]
