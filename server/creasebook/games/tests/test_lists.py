import base64

import pytest

from creasebook.common.tests.helpers import get_invalid_fields
from creasebook.games.tests.payloads import build_game, build_season, build_shot, format_time, get_ids, upload_records


def test_seasons_are_those_of_the_caller(goaltender_client, stranger_client, season):
    upload_records(stranger_client, seasons=[build_season()])

    assert get_ids(goaltender_client.get("/seasons").json()["results"]) == [season["id"]]


def test_games_are_filtered_by_season_id(goaltender_client, season, game):
    other_season = build_season()
    upload_records(goaltender_client, seasons=[other_season], games=[build_game(other_season)])

    assert get_ids(goaltender_client.get("/games", {"seasonId": season["id"]}).json()["results"]) == [game["id"]]


def test_games_are_paged_in_start_order(goaltender_client, season):
    games = [build_game(season, startAt=format_time(days=index)) for index in range(501)]
    upload_records(goaltender_client, games=games[::-1])

    first_page = goaltender_client.get("/games").json()
    second_page = goaltender_client.get(first_page["next"]).json()

    assert get_ids(first_page["results"] + second_page["results"]) == get_ids(games)
    assert second_page["next"] is None


def test_shots_are_filtered_by_game_id(goaltender_client, season, game, shot):
    other_game = build_game(season)
    upload_records(goaltender_client, games=[other_game], shots=[build_shot(other_game)])

    assert get_ids(goaltender_client.get("/shots", {"gameId": game["id"]}).json()["results"]) == [shot["id"]]


def test_shots_require_game_id(goaltender_client):
    response = goaltender_client.get("/shots")

    assert get_invalid_fields(response) == ["gameId"]


@pytest.mark.parametrize(("path", "cursor"), [("/shots", b"p=%00"), ("/games", b"p=2026-01-10T09:00:00-23:00")])
def test_page_cursor_that_the_database_cannot_parse_is_refused(goaltender_client, game, path, cursor):
    response = goaltender_client.get(path, {"gameId": game["id"], "cursor": base64.b64encode(cursor).decode()})

    assert get_invalid_fields(response) == ["cursor"]
