import csv
from codecs import BOM_UTF8
from io import BytesIO, StringIO
from zipfile import ZipFile

import pytest

from creasebook.accounts.tests.factories import UserFactory
from creasebook.exports.archive import write_archive
from creasebook.games.tests.payloads import build_final_game, build_game, build_season, build_shot, upload_records


def read_file(owner, file_name):
    archive_file = BytesIO()
    write_archive(owner.id, archive_file)
    return ZipFile(archive_file).read(file_name)


def read_rows(owner, file_name):
    return list(csv.DictReader(StringIO(read_file(owner, file_name).decode("utf-8-sig"))))


def test_game_row_has_its_season_and_totals(goaltender, goaltender_client, season):
    game = build_final_game(season, minutesPlayed=22.5)
    upload_records(goaltender_client, games=[game], shots=[build_shot(game), build_shot(game), build_shot(game, outcome="goal")])

    assert read_rows(goaltender, "games.csv") == [
        {
            "Season": "2025-26",
            "Game start (UTC)": "2026-01-10 09:00:00",
            "Opponent": "Ravens",
            "Home or away": "home",
            "Status": "final",
            "Result": "win",
            "Periods": "3",
            "Period length (min)": "15",
            "Minutes played": "22.5",
            "Shots": "3",
            "Saves": "2",
            "Goals against": "1",
            "Game ID": game["id"],
            "Season ID": season["id"],
        }
    ]


def test_shot_rows_are_in_playing_order_with_empty_cells_for_nulls(goaltender, goaltender_client, game):
    goal = build_shot(game, period="OT", outcome="goal", netZone="five_hole")
    upload_records(goaltender_client, shots=[goal, build_shot(game, x=None, y=None)])

    rows = read_rows(goaltender, "shots.csv")

    assert [(row["Period"], row["X"], row["Net zone"]) for row in rows] == [("1", "", ""), ("OT", "0.5", "five_hole")]


@pytest.mark.parametrize("file_name", ["seasons.csv", "games.csv", "shots.csv"])
def test_file_has_one_leading_byte_order_mark(goaltender, shot, file_name):
    assert read_file(goaltender, file_name).rfind(BOM_UTF8) == 0


@pytest.mark.parametrize("opponent", ["Élan d'Québec", "<b>A</b>", "🏒" * 40, 'Ravens, "AA"\nNorth'])
def test_opponent_is_exported_as_typed(goaltender, goaltender_client, season, opponent):
    upload_records(goaltender_client, games=[build_game(season, opponent=opponent)])

    assert read_rows(goaltender, "games.csv")[0]["Opponent"] == opponent


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1+1", "@SUM(A1)", "\uff1d1+1"])
def test_text_that_starts_like_a_formula_is_escaped_in_every_file(goaltender, goaltender_client, text):
    season = build_season(name=text)
    game = build_game(season, opponent=text)
    upload_records(goaltender_client, seasons=[season], games=[game], shots=[build_shot(game)])

    assert read_rows(goaltender, "seasons.csv")[0]["Season"] == f"'{text}"
    assert read_rows(goaltender, "games.csv")[0]["Opponent"] == f"'{text}"
    assert read_rows(goaltender, "shots.csv")[0]["Opponent"] == f"'{text}"


@pytest.mark.parametrize("file_name", ["seasons.csv", "games.csv", "shots.csv"])
def test_file_has_no_row_of_another_account(shot, file_name):
    assert read_rows(UserFactory(), file_name) == []
