import pytest

from creasebook.common.tests.helpers import get_error
from creasebook.games.models import Season
from creasebook.games.tests.payloads import (
    build_deletion,
    build_game,
    build_season,
    build_shot,
    format_time,
    get_ids,
    post_sync,
    upload_records,
)
from creasebook.sharing.tests.factories import ActiveShareLinkFactory


@pytest.fixture
def get_changes(goaltender, viewer, viewer_client):
    """A function that reads the feed of the goaltender fixture as an active viewer."""
    ActiveShareLinkFactory(owner=goaltender, viewer=viewer)
    return lambda cursor=0: viewer_client.get("/changes", {"ownerId": goaltender.id, "cursor": cursor}).json()


def test_viewer_reads_the_same_feed_as_the_owner(goaltender_client, get_changes, shot):
    assert get_changes() | {"rejections": []} == post_sync(goaltender_client)


def test_owner_id_defaults_to_the_caller(goaltender_client, game):
    assert get_ids(goaltender_client.get("/changes").json()["games"]) == [game["id"]]


def test_current_cursor_returns_an_empty_page(get_changes, shot):
    cursor = get_changes()["cursor"]

    assert get_changes(cursor) == {"cursor": cursor, "hasMore": False, "seasons": [], "games": [], "deletions": []}


def test_new_shot_returns_only_its_game_with_all_shots(goaltender_client, get_changes, season, game, shot):
    upload_records(goaltender_client, games=[build_game(season)])
    cursor = get_changes()["cursor"]
    new_shot = build_shot(game, period="2")

    upload_records(goaltender_client, shots=[new_shot])

    assert [get_ids(changed_game["shotEvents"]) for changed_game in get_changes(cursor)["games"]] == [get_ids([shot, new_shot])]


def test_offline_edit_reaches_a_viewer_who_has_read_later_changes(goaltender_client, get_changes, season, game):
    upload_records(goaltender_client, games=[build_game(season, updatedAt=format_time(hours=2))])
    cursor = get_changes()["cursor"]

    upload_records(goaltender_client, games=[game | {"opponent": "Edited offline", "updatedAt": format_time(hours=1)}])

    assert [changed_game["opponent"] for changed_game in get_changes(cursor)["games"]] == ["Edited offline"]


def test_pages_of_100_deliver_every_record_once(goaltender_client, get_changes, season):
    games = [build_game(season) for _ in range(150)]
    deletions = [build_deletion("game", build_game(season)) for _ in range(49)]
    upload_records(goaltender_client, games=games, deletions=deletions)

    first_page = get_changes()
    second_page = get_changes(first_page["cursor"])

    assert (first_page["hasMore"], len(first_page["seasons"]), len(first_page["games"])) == (True, 1, 99)
    assert (second_page["hasMore"], len(second_page["deletions"])) == (False, 49)
    assert get_ids(first_page["games"] + second_page["games"]) == get_ids(games)


def test_named_game_is_returned_even_if_it_is_beyond_the_page(goaltender_client, season, game, shot):
    upload_records(goaltender_client, games=[build_game(season) for _ in range(100)])

    response = upload_records(goaltender_client, cursor=0, deletions=[build_deletion("shot", shot)])

    assert response["hasMore"]
    assert game["id"] in get_ids(response["games"])


@pytest.mark.parametrize("cursor", [2, 10**30])
def test_changes_refuses_a_cursor_ahead_of_the_server(get_changes, season, cursor):
    assert get_changes(cursor)["code"] == "cursor_invalid"


def test_sync_with_a_cursor_ahead_of_the_server_stores_nothing(goaltender_client):
    response = goaltender_client.post("/sync", {"cursor": 1, "seasons": [build_season(), build_season()]})

    assert get_error(response) == (409, "cursor_invalid")
    assert not Season.objects.exists()


def test_feed_and_serializers_return_the_same_records(goaltender_client, season, game, shot):
    response = post_sync(goaltender_client)

    shot_events = [goaltender_client.get(f"/shots/{shot['id']}").json()]
    assert response["seasons"] == [goaltender_client.get(f"/seasons/{season['id']}").json()]
    assert response["games"] == [goaltender_client.get(f"/games/{game['id']}").json() | {"shotEvents": shot_events}]
