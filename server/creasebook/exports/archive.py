import csv
from collections.abc import Mapping
from datetime import datetime
from io import TextIOWrapper
from typing import IO, Any
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile

from django.db.models import QuerySet

from creasebook.games.models import Game, Season, ShotEvent
from creasebook.games.selectors import GAME_ORDER, SEASON_ORDER, SHOT_ORDER

# A spreadsheet evaluates a cell that starts with one of these characters, or with its full-width form.
FORMULA_PREFIXES = ("=", "+", "-", "@", "\uff1d", "\uff0b", "\uff0d", "\uff20")

# Each table maps a column heading to a field lookup.
SEASON_COLUMNS = {"Season": "name", "Start date": "start_date", "End date": "end_date", "Season ID": "id"}
GAME_COLUMNS = {
    "Season": "season__name",
    "Game start (UTC)": "start_at",
    "Opponent": "opponent",
    "Home or away": "home_away",
    "Status": "status",
    "Result": "result",
    "Periods": "period_count",
    "Period length (min)": "period_length_min",
    "Minutes played": "minutes_played",
    "Shots": "shots",
    "Saves": "saves",
    "Goals against": "goals_against",
    "Game ID": "id",
    "Season ID": "season_id",
}
SHOT_COLUMNS = {
    "Game start (UTC)": "game__start_at",
    "Opponent": "game__opponent",
    "Period": "period",
    "Outcome": "outcome",
    "Shot type": "shot_type",
    "Net zone": "net_zone",
    "X": "x",
    "Y": "y",
    "Logged at (UTC)": "created_at",
    "Shot ID": "id",
    "Game ID": "game_id",
}


def write_archive(owner_id: UUID, output_file: IO[bytes]) -> None:
    """Write the seasons, games and shots of `owner_id` to `output_file`, as a zip of three CSV files."""
    seasons = Season.objects.filter(owner_id=owner_id).order_by(*SEASON_ORDER)
    games = Game.objects.filter(owner_id=owner_id).order_by(*GAME_ORDER)
    shots = ShotEvent.objects.filter(owner_id=owner_id).order_by("game__start_at", "game_id", *SHOT_ORDER)
    with ZipFile(output_file, "w", ZIP_DEFLATED) as archive:
        _write_csv(archive.open("seasons.csv", "w"), seasons, SEASON_COLUMNS)
        _write_csv(archive.open("games.csv", "w"), games, GAME_COLUMNS)
        _write_csv(archive.open("shots.csv", "w"), shots, SHOT_COLUMNS)


def _write_csv(output_file: IO[bytes], records: QuerySet[Any], columns: Mapping[str, str]) -> None:
    # Without the byte order mark of utf-8-sig, Excel decodes the file in a legacy encoding.
    with TextIOWrapper(output_file, encoding="utf-8-sig", newline="") as text_file:
        writer = csv.writer(text_file, quoting=csv.QUOTE_NONNUMERIC)
        writer.writerow(columns.keys())
        for row in records.values_list(*columns.values()).iterator():
            writer.writerow(map(_format_cell, row))


def _format_cell(value: object) -> object:
    if isinstance(value, datetime):
        # Spreadsheets do not parse a time that has a UTC offset.
        return value.strftime("%Y-%m-%d %H:%M:%S")
    if isinstance(value, str) and value.startswith(FORMULA_PREFIXES):
        return f"'{value}"
    return value
