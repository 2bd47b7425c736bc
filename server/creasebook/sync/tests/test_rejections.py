import json

import pytest

from creasebook.common.tests.helpers import get_invalid_fields
from creasebook.games.models import Game, ShotEvent
from creasebook.games.tests.payloads import (
    build_deletion,
    build_final_game,
    build_game,
    build_season,
    build_shot,
    format_time,
    get_ids,
    get_rejection_codes,
    post_sync,
    upload_records,
)


def get_invalid_field_names(sync_response):
    (rejection,) = sync_response["rejections"]
    assert rejection["code"] == "validation_failed"
    return list(rejection["fields"])


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", "   "),
        ("name", "x" * 41),
        ("name", "a\x00b"),
        ("startDate", "2026-02-30"),
        ("startDate", "1969-12-31"),
        ("endDate", "2025-09-01"),
        ("updatedAt", None),
        ("id", "not-a-uuid"),
        ("id", 7),
    ],
)
def test_invalid_season_is_rejected_with_its_field(goaltender_client, field_name, value):
    response = post_sync(goaltender_client, seasons=[build_season(**{field_name: value})])

    assert get_invalid_field_names(response) == [field_name]
    assert response["seasons"] == []


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("opponent", "🏒" * 41),
        ("startAt", "2026-01-10T09:00:00"),
        ("startAt", "2201-01-01T00:00:00Z"),
        ("homeAway", "neutral"),
        ("periodLengthMin", 0),
        ("periodLengthMin", 31),
        ("periodCount", 4),
        ("status", "cancelled"),
        ("result", None),
        ("minutesPlayed", None),
        ("minutesPlayed", -5),
        ("minutesPlayed", 450),
        ("minutesPlayed", "NaN"),
        ("minutesPlayed", 10**400),
    ],
)
def test_invalid_game_is_rejected_with_its_field(goaltender_client, season, field_name, value):
    response = post_sync(goaltender_client, games=[build_final_game(season, **{field_name: value})])

    assert get_invalid_field_names(response) == [field_name]
    assert not Game.objects.exists()


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("period", "4"),
        ("x", 1.01),
        ("x", True),
        ("x", None),
        ("y", -0.01),
        ("y", None),
        ("outcome", "miss"),
        ("shotType", ""),
        ("netZone", "five_hole"),
        ("deviceId", "phone"),
    ],
)
def test_invalid_save_is_rejected_with_its_field(goaltender_client, game, field_name, value):
    response = post_sync(goaltender_client, shots=[build_shot(game, **{field_name: value})])

    assert get_invalid_field_names(response) == [field_name]
    assert not ShotEvent.objects.exists()


def test_invalid_shot_ids_of_a_deletion_are_reported_as_one_error(goaltender_client, game):
    response = post_sync(goaltender_client, deletions=[build_deletion("game", game) | {"shotIds": [1, None, "x"]}])

    assert get_invalid_field_names(response) == ["shotIds"]


def test_valid_record_is_stored_after_an_invalid_one(goaltender_client, game):
    invalid_shot, valid_shot = build_shot(game, x=2), build_shot(game)

    response = post_sync(goaltender_client, shots=[invalid_shot, valid_shot])

    assert get_rejection_codes(response) == {invalid_shot["id"]: "validation_failed"}
    assert get_ids(response["games"][0]["shotEvents"]) == [valid_shot["id"]]


@pytest.mark.parametrize("field_name", ["id", "opponent", "homeAway", "startAt"])
def test_lone_surrogate_rejects_only_its_record(goaltender_client, season, field_name):
    valid_game = build_game(season)
    body = json.dumps({"games": [build_game(season, **{field_name: "\ud83c"}), valid_game]})

    response = goaltender_client.post("/sync", body, content_type="application/json").json()

    assert get_invalid_field_names(response) == [field_name]
    assert get_ids(response["games"]) == [valid_game["id"]]


def test_invalid_edit_is_answered_with_the_stored_game(goaltender_client, game):
    cursor = post_sync(goaltender_client)["cursor"]

    response = post_sync(goaltender_client, cursor=cursor, games=[game | {"opponent": "", "updatedAt": format_time(hours=1)}])

    assert response["games"][0]["opponent"] == game["opponent"]


def test_shot_cannot_move_to_another_game(goaltender_client, season, shot):
    other_game = build_game(season)
    moved_shot = shot | {"gameId": other_game["id"], "updatedAt": format_time(hours=1)}

    assert get_invalid_field_names(post_sync(goaltender_client, games=[other_game], shots=[moved_shot])) == ["gameId"]


def test_records_with_an_unknown_parent_are_rejected_as_parent_missing(goaltender_client):
    game = build_game(build_season())
    shot = build_shot(game)

    response = post_sync(goaltender_client, games=[game], shots=[shot])

    assert get_rejection_codes(response) == {game["id"]: "parent_missing", shot["id"]: "parent_missing"}


@pytest.fixture(params=["records", "children", "deletions"])
def foreign_body(request, season, game, shot):
    """A request body in which every item names a record of the goaltender fixture."""
    edit = {"updatedAt": format_time(hours=1)}
    bodies = {
        "records": {"seasons": [season | edit], "games": [game | edit], "shots": [shot | edit]},
        "children": {"games": [build_game(season)], "shots": [build_shot(game)]},
        "deletions": {
            "deletions": [build_deletion("shot", shot), build_deletion("game", game, [shot]), build_deletion("season", season)]
        },
    }
    return bodies[request.param]


def test_ids_of_another_account_are_rejected_as_id_conflict(stranger_client, foreign_body):
    response = post_sync(stranger_client, **foreign_body)

    assert get_rejection_codes(response) == {item["id"]: "id_conflict" for items in foreign_body.values() for item in items}


def test_response_holds_no_record_of_another_account(stranger_client, foreign_body):
    response = post_sync(stranger_client, **foreign_body)

    assert (response["seasons"], response["games"], response["deletions"]) == ([], [], [])


def test_another_account_cannot_change_records(goaltender_client, stranger_client, foreign_body):
    stored_state = upload_records(goaltender_client)

    post_sync(stranger_client, **foreign_body)

    assert upload_records(goaltender_client) == stored_state


@pytest.mark.parametrize(
    "body", [{"cursor": -1}, {"cursor": "0"}, {"games": {}}, {"shots": [None]}, {"deletions": [{"type": "user", "id": "1"}]}]
)
def test_malformed_request_returns_400_with_its_field(goaltender_client, body):
    response = goaltender_client.post("/sync", body)

    assert get_invalid_fields(response) == list(body)
