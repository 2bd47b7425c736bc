from itertools import permutations

import pytest

from creasebook.games.models import Game
from creasebook.games.tests.payloads import FINAL_FIELDS, build_game, build_season, build_shot, format_time, upload_records

EARLIER = format_time(hours=1)
LATER = format_time(hours=2)


def test_later_season_edit_wins(goaltender_client, season):
    response = upload_records(goaltender_client, seasons=[season | {"name": "Renamed", "updatedAt": LATER}])

    assert response["seasons"][0]["name"] == "Renamed"


def test_superseded_season_edit_is_answered_with_the_stored_season(goaltender_client, season):
    cursor = upload_records(goaltender_client, seasons=[season | {"name": "Newer", "updatedAt": LATER}])["cursor"]

    response = upload_records(goaltender_client, cursor=cursor, seasons=[season | {"name": "Older", "updatedAt": EARLIER}])

    assert response["seasons"][0]["name"] == "Newer"


def test_superseded_game_edit_is_answered_with_the_stored_game(goaltender_client, game):
    cursor = upload_records(goaltender_client, games=[game | {"opponent": "Newer", "updatedAt": LATER}])["cursor"]

    response = upload_records(goaltender_client, cursor=cursor, games=[game | {"opponent": "Older", "updatedAt": EARLIER}])

    assert response["games"][0]["opponent"] == "Newer"


def test_superseded_shot_edit_is_answered_with_the_stored_game(goaltender_client, shot):
    cursor = upload_records(goaltender_client, shots=[shot | {"shotType": "slap", "updatedAt": LATER}])["cursor"]

    response = upload_records(goaltender_client, cursor=cursor, shots=[shot | {"shotType": "wrist", "updatedAt": EARLIER}])

    assert response["games"][0]["shotEvents"][0]["shotType"] == "slap"


def test_equal_updated_at_keeps_the_stored_records(goaltender_client, season, game, shot):
    stored_state = upload_records(goaltender_client)

    response = upload_records(
        goaltender_client, seasons=[season | {"name": "Other"}], games=[game | {"opponent": "Other"}], shots=[shot | {"x": 0.1}]
    )

    assert response == stored_state


def test_changing_a_save_to_a_goal_updates_the_totals(goaltender_client, shot):
    upload_records(goaltender_client, shots=[shot | {"outcome": "goal", "updatedAt": LATER}])

    assert Game.objects.values_list("shots", "saves", "goals_against").get() == (1, 0, 1)


def test_game_edit_keeps_the_totals(goaltender_client, game, shot):
    response = upload_records(goaltender_client, games=[game | {"opponent": "Renamed", "updatedAt": LATER}])

    assert response["games"][0]["saves"] == 1


def test_edit_one_millisecond_after_a_clock_that_is_a_year_ahead_wins(goaltender_client, game):
    upload_records(goaltender_client, games=[game | {"opponent": "Phone A", "updatedAt": format_time(days=365)}])

    edit = game | {"opponent": "Phone B", "updatedAt": format_time(days=365, milliseconds=1)}

    assert upload_records(goaltender_client, games=[edit])["games"][0]["opponent"] == "Phone B"


def test_later_edit_changes_details_but_does_not_reopen_a_final_game(goaltender_client, game):
    upload_records(goaltender_client, games=[game | FINAL_FIELDS | {"updatedAt": EARLIER}])

    upload_records(goaltender_client, games=[game | {"opponent": "Renamed", "status": "scheduled", "updatedAt": LATER}])

    assert Game.objects.values_list("opponent", "status", "result", "minutes_played").get() == ("Renamed", "final", "win", 45)


@pytest.mark.parametrize("upload_order", list(permutations(range(3))))
def test_game_versions_merge_to_the_same_result_in_any_order(goaltender_client, season, upload_order):
    game = build_game(season)
    versions = [
        game | FINAL_FIELDS | {"updatedAt": format_time(hours=1)},
        game | FINAL_FIELDS | {"result": "tie", "minutesPlayed": 30, "updatedAt": format_time(hours=2)},
        game | {"opponent": "Renamed", "updatedAt": format_time(hours=3)},
    ]

    for index in upload_order:
        upload_records(goaltender_client, games=[versions[index]])

    assert Game.objects.values_list("opponent", "status", "result", "minutes_played").get() == ("Renamed", "final", "tie", 30)


def test_later_of_two_versions_in_one_request_wins(goaltender_client, game):
    shot = build_shot(game, outcome="goal", updatedAt=LATER)

    response = upload_records(goaltender_client, shots=[shot, shot | {"outcome": "save", "updatedAt": EARLIER}])

    assert [stored_shot["outcome"] for stored_shot in response["games"][0]["shotEvents"]] == ["goal"]


def test_game_can_move_to_another_season(goaltender_client, game):
    new_season = build_season()

    response = upload_records(
        goaltender_client, seasons=[new_season], games=[game | {"seasonId": new_season["id"], "updatedAt": LATER}]
    )

    assert response["games"][0]["seasonId"] == new_season["id"]
