"""Sends valid and invalid requests generated from openapi.yaml to the application, inside the test process."""

from contextlib import contextmanager

import hypothesis
import pytest
import schemathesis
from django.conf import settings
from django.core.handlers.wsgi import WSGIHandler
from django.core.signals import request_finished, request_started
from django.db import close_old_connections, transaction
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance, status_code_conformance

from creasebook.accounts.authentication import create_access_token
from creasebook.accounts.tests.factories import DeviceCredentialFactory
from creasebook.games.tests.payloads import build_deletion, build_final_game, build_game, build_shot

CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]

config = schemathesis.Config.from_dict(
    {
        "seed": 1,
        "phases": {"coverage": {"unexpected-methods": []}},
        # A record's PUT has the serializer of its POST and the service of its PATCH, and those get every boundary value.
        "operations": [{"include-name-regex": "^PUT /(seasons|games|shots)/", "phases": {"coverage": {"enabled": False}}}],
    }
)
schema = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml", config=config)


@contextmanager
def keep_connection_open():
    """Keep a request from closing the connection that holds the test's transaction, as Django's test client does."""
    request_started.disconnect(close_old_connections)
    request_finished.disconnect(close_old_connections)
    try:
        yield
    finally:
        request_started.connect(close_old_connections)
        request_finished.connect(close_old_connections)


@pytest.fixture
def send_case(goaltender):
    """A function that sends a case as the goaltender fixture, and checks the response against the schema."""
    application = WSGIHandler()
    access_token = create_access_token(DeviceCredentialFactory(user=goaltender))
    headers = {"Host": "testserver", "Accept-Encoding": "identity", "Authorization": f"Bearer {access_token}"}

    @keep_connection_open()
    def send_and_roll_back(case):
        savepoint_id = transaction.savepoint()
        response = case.call_and_validate(app=application, headers=headers, checks=CHECKS)
        # Otherwise a deletion or a rate limit would turn the remaining cases into 401, 404 or 429.
        transaction.savepoint_rollback(savepoint_id)
        return response

    return send_and_roll_back


def replace_values(body, values_by_key):
    if isinstance(body, list):
        return [replace_values(item, values_by_key) for item in body]
    if isinstance(body, dict):
        return {key: values_by_key.get(key, replace_values(value, values_by_key)) for key, value in body.items()}
    return body


def substitute_stored_values(case, season, game, shot):
    """Replace generated ids and cursors with stored ones. Otherwise most requests would end at a 404 or 409."""
    record = {"/seasons/{id}": season, "/games/{id}": game, "/shots/{id}": shot}.get(case.path)
    if record:
        case.path_parameters["id"] = record["id"]
    if case.meta.generation.mode.is_positive:
        case.body = replace_values(case.body, {"seasonId": season["id"], "gameId": game["id"], "cursor": 0})


@schema.parametrize()
@hypothesis.settings(max_examples=5, database=None, deadline=None, suppress_health_check=list(hypothesis.HealthCheck))
def test_operation_returns_a_documented_response_and_no_5xx(case, send_case, season, game, shot):
    substitute_stored_values(case, season, game, shot)

    send_case(case)


def test_sync_response_with_every_kind_of_item_matches_the_schema(send_case, season, shot):
    final_game = build_final_game(season, minutesPlayed=22.5)
    shots = [
        build_shot(final_game, outcome="goal", shotType="slap", netZone="glove_high", deviceId=shot["id"]),
        build_shot(final_game, x=None, y=None),
        build_shot(final_game, x=2),
    ]
    body = {"games": [final_game], "shots": shots, "deletions": [build_deletion("game", build_game(season))]}

    response = send_case(schema["/sync"]["POST"].Case(body=body)).json()

    assert [len(response[key]) for key in ("seasons", "games", "deletions", "rejections")] == [1, 2, 1, 1]
