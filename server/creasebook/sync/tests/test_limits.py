from creasebook.common.tests.helpers import get_error
from creasebook.games.models import Game, Season, ShotEvent
from creasebook.games.tests.payloads import (
    build_deletion,
    build_game,
    build_saves,
    build_season,
    build_shot,
    format_time,
    get_rejection_codes,
    post_sync,
    upload_records,
)


def test_request_with_1000_items_is_accepted(goaltender_client, season):
    upload_records(goaltender_client, games=[build_game(season) for _ in range(1000)])

    assert Game.objects.count() == 1000


def test_request_with_1001_records_and_deletions_stores_nothing(goaltender_client):
    deletions = [build_deletion("season", build_season()) for _ in range(1000)]

    response = goaltender_client.post("/sync", {"seasons": [build_season()], "deletions": deletions})

    assert get_error(response) == (400, "limit_exceeded")
    assert not Season.objects.exists()


def test_body_above_1_mb_returns_413(goaltender_client):
    response = goaltender_client.post("/sync", {"seasons": [build_season(name="x" * 1024 * 1024)]})

    assert get_error(response) == (413, "body_too_large")


def test_shot_301_of_a_game_is_rejected(goaltender_client, game, shot):
    shots = build_saves(game, 300)

    response = post_sync(goaltender_client, shots=shots)

    assert get_rejection_codes(response) == {shots[-1]["id"]: "limit_exceeded"}
    assert ShotEvent.objects.count() == 300


def test_shot_of_a_full_game_can_be_edited(goaltender_client, game):
    shots = build_saves(game, 300)
    upload_records(goaltender_client, shots=shots)

    response = upload_records(goaltender_client, shots=[shots[0] | {"outcome": "goal", "updatedAt": format_time(hours=1)}])

    assert response["games"][0]["goalsAgainst"] == 1


def test_shot_deletion_frees_capacity_in_the_same_request(goaltender_client, game):
    shots = build_saves(game, 300)
    upload_records(goaltender_client, shots=shots)

    response = post_sync(goaltender_client, shots=[build_shot(game)], deletions=[build_deletion("shot", shots[0])])

    assert response["rejections"] == []


def test_season_201_is_rejected(goaltender_client, season):
    seasons = [build_season() for _ in range(200)]

    assert get_rejection_codes(post_sync(goaltender_client, seasons=seasons)) == {seasons[-1]["id"]: "limit_exceeded"}


def test_game_above_the_account_limit_is_rejected(goaltender_client, season, game, monkeypatch):
    monkeypatch.setattr("creasebook.games.limits.MAX_GAMES_PER_OWNER", 2)
    games = [build_game(season), build_game(season)]

    assert get_rejection_codes(post_sync(goaltender_client, games=games)) == {games[1]["id"]: "limit_exceeded"}
