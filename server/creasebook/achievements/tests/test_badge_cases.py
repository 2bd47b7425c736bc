"""Runs the table of cases that the app's badge tests also run, through POST /sync and GET /achievements."""

import json
from datetime import UTC, datetime, timedelta
from uuid import UUID

import pytest
from django.conf import settings

from creasebook.games.tests.payloads import build_final_game, build_shot, format_time, get_ids, upload_records
from creasebook.sync.serializers import MAX_ITEMS_PER_REQUEST

CASES_PATH = settings.BASE_DIR.parent / "packages/shared/src/badges/__tests__/badgeCases.json"
FIRST_START_TIME = datetime(2026, 10, 1, 12, tzinfo=UTC)


def build_case_shots(game, case_shots):
    shots = []
    for run in case_shots:
        coordinate = 0.5 if run.get("isLocated", True) else None
        fields = {"period": run["period"], "outcome": run["outcome"], "x": coordinate, "y": coordinate}
        for _ in range(run["count"]):
            shots.append(build_shot(game, createdAt=format_time(milliseconds=len(shots)), **fields))
    return shots


def build_case_records(season, case_games):
    games, shots = [], []
    for case_game in case_games:
        overrides = {name: value for name, value in case_game.items() if name not in ("repeatCount", "shots")}
        for _ in range(case_game.get("repeatCount", 1)):
            start_time = FIRST_START_TIME + timedelta(days=len(games))
            game = build_final_game(season, id=str(UUID(int=len(games))), startAt=start_time.isoformat()) | overrides
            games.append(game)
            shots += build_case_shots(game, case_game["shots"])
    return games, shots


@pytest.mark.parametrize("case", json.loads(CASES_PATH.read_text(encoding="utf-8")), ids=lambda case: case["name"])
def test_badge_case(goaltender_client, season, case):
    games, shots = build_case_records(season, case["games"])
    # Reversed, so that the result cannot depend on insertion order.
    upload_records(goaltender_client, games=games[::-1])
    for offset in range(0, len(shots), MAX_ITEMS_PER_REQUEST):
        upload_records(goaltender_client, shots=shots[offset : offset + MAX_ITEMS_PER_REQUEST][::-1])

    achievements = goaltender_client.get("/achievements").json()["results"]

    badges = {
        item["badgeKey"]: {"gameIndex": get_ids(games).index(item["gameId"]), "value": item["value"]} for item in achievements
    }
    assert badges == case["expected"]
