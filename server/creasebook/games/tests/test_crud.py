from uuid import uuid4

import pytest

from creasebook.common.tests.helpers import get_error, get_invalid_fields
from creasebook.games.models import Game, Season, ShotEvent
from creasebook.games.tests.payloads import (
    FINAL_FIELDS,
    build_game,
    build_saves,
    build_season,
    build_shot,
    format_time,
    get_ids,
    post_sync,
    upload_records,
)


def test_created_season_can_be_retrieved(goaltender_client):
    response = goaltender_client.post("/seasons", {"name": "U13", "startDate": "2025-09-01", "endDate": "2026-04-30"})

    assert (response.status_code, response.json()["name"]) == (201, "U13")
    assert goaltender_client.get(f"/seasons/{response.json()['id']}").json() == response.json()


def test_new_game_is_scheduled_with_three_15_minute_periods(goaltender_client, season):
    body = {"seasonId": season["id"], "opponent": "Ravens", "startAt": format_time(), "homeAway": "away"}

    game = goaltender_client.post("/games", body).json()

    assert (game["status"], game["periodCount"], game["periodLengthMin"]) == ("scheduled", 3, 15)


def test_created_shot_updates_the_totals_of_its_game(goaltender_client, game):
    goaltender_client.post("/shots", build_shot(game, outcome="goal"))

    assert goaltender_client.get(f"/games/{game['id']}").json()["goalsAgainst"] == 1


def test_created_at_of_a_new_shot_follows_a_shot_from_a_fast_clock(goaltender_client, game):
    upload_records(goaltender_client, shots=[build_shot(game, createdAt="2199-01-01T00:00:00Z")])

    response = goaltender_client.post("/shots", {"gameId": game["id"], "period": "1", "x": 0.5, "y": 0.9, "outcome": "save"})

    assert response.json()["createdAt"] == "2199-01-01T00:00:00.001Z"


def test_repeated_create_does_not_undo_a_later_edit(goaltender_client, season):
    goaltender_client.patch(f"/seasons/{season['id']}", {"name": "Renamed"})

    assert goaltender_client.post("/seasons", season).json()["name"] == "Renamed"


def test_create_with_a_deleted_id_returns_409(goaltender_client, season):
    goaltender_client.delete(f"/seasons/{season['id']}")

    response = goaltender_client.post("/seasons", season)

    assert get_error(response) == (409, "record_deleted")


def test_game_in_an_unknown_season_returns_400(goaltender_client):
    assert get_invalid_fields(goaltender_client.post("/games", build_game(build_season()))) == ["seasonId"]


def test_shot_in_a_game_of_another_account_returns_403(stranger_client, game):
    assert stranger_client.post("/shots", build_shot(game)).status_code == 403


def test_update_by_another_account_is_refused_before_validation(stranger_client, game):
    assert get_error(stranger_client.put(f"/games/{game['id']}", {})) == (403, "no_access")


def test_shot_301_returns_limit_exceeded(goaltender_client, game):
    upload_records(goaltender_client, shots=build_saves(game, 300))

    response = goaltender_client.post("/shots", build_shot(game))

    assert get_error(response) == (400, "limit_exceeded")


def test_update_wins_over_a_version_from_a_fast_clock(goaltender_client, game):
    upload_records(goaltender_client, games=[game | {"updatedAt": "2199-01-01T00:00:00Z"}])

    updated_game = goaltender_client.put(f"/games/{game['id']}", game | {"opponent": "Renamed"}).json()

    assert (updated_game["opponent"], updated_game["updatedAt"]) == ("Renamed", "2199-01-01T00:00:00.001Z")


def test_update_ignores_an_id_in_the_body(goaltender_client, season):
    goaltender_client.put(f"/seasons/{season['id']}", build_season(name="Renamed"))

    assert [(str(stored.id), stored.name) for stored in Season.objects.all()] == [(season["id"], "Renamed")]


def test_patch_ends_a_game(goaltender_client, game):
    goaltender_client.patch(f"/games/{game['id']}", FINAL_FIELDS)

    assert Game.objects.values_list("status", "result", "minutes_played").get() == ("final", "win", 45)


@pytest.mark.parametrize(("status", "field_names"), [("scheduled", ["status"]), ("final", ["minutesPlayed", "result"])])
def test_invalid_status_change_returns_400(goaltender_client, game, status, field_names):
    response = goaltender_client.patch(f"/games/{game['id']}", {"status": status})

    assert get_invalid_fields(response) == field_names
    assert Game.objects.get().status == "live"


def test_patch_is_validated_against_the_stored_fields(goaltender_client, season):
    response = goaltender_client.patch(f"/seasons/{season['id']}", {"startDate": "2027-01-01"})

    assert get_invalid_fields(response) == ["endDate"]


def test_deleting_a_season_removes_its_games_and_shots(goaltender_client, season, shot):
    assert goaltender_client.delete(f"/seasons/{season['id']}").status_code == 204
    assert (Season.objects.count(), Game.objects.count(), ShotEvent.objects.count()) == (0, 0, 0)


def test_deleting_a_season_puts_its_games_in_the_change_feed(goaltender_client, season, game):
    cursor = post_sync(goaltender_client)["cursor"]

    goaltender_client.delete(f"/seasons/{season['id']}")

    assert get_ids(post_sync(goaltender_client, cursor=cursor)["deletions"]) == get_ids([game, season])


def test_deleting_a_shot_updates_the_totals_of_its_game(goaltender_client, shot):
    goaltender_client.delete(f"/shots/{shot['id']}")

    assert Game.objects.get().shots == 0


@pytest.mark.parametrize("method", ["get", "patch", "delete"])
def test_unknown_id_returns_404(goaltender_client, method):
    response = getattr(goaltender_client, method)(f"/games/{uuid4()}", {})

    assert get_error(response) == (404, "not_found")
