import pytest
from django.db import IntegrityError

from creasebook.games.models import Game, Season, ShotEvent


@pytest.mark.usefixtures("shot")
@pytest.mark.parametrize(
    ("model", "fields", "constraint_name"),
    [
        (Season, {"name": ""}, "season_name_not_empty"),
        (Season, {"end_date": "2025-09-01"}, "season_starts_before_end"),
        (Game, {"opponent": ""}, "game_opponent_not_empty"),
        (Game, {"home_away": "neutral"}, "game_home_away_valid"),
        (Game, {"period_length_min": 31}, "game_period_length_valid"),
        (Game, {"period_count": 4}, "game_period_count_valid"),
        (Game, {"status": "cancelled"}, "game_status_valid"),
        (Game, {"result": "forfeit"}, "game_result_valid"),
        (Game, {"minutes_played": float("nan")}, "game_minutes_played_valid"),
        (Game, {"saves": 5}, "game_totals_consistent"),
        (Game, {"status": "final"}, "game_final_has_result_and_minutes"),
        (ShotEvent, {"period": "4"}, "shot_period_valid"),
        (ShotEvent, {"x": 1.5}, "shot_location_in_range"),
        (ShotEvent, {"y": None}, "shot_location_complete"),
        (ShotEvent, {"outcome": "miss"}, "shot_outcome_valid"),
        (ShotEvent, {"shot_type": "lob"}, "shot_type_valid"),
        (ShotEvent, {"outcome": "goal", "net_zone": "crossbar"}, "shot_net_zone_valid"),
        (ShotEvent, {"net_zone": "five_hole"}, "shot_net_zone_only_on_goal"),
    ],
)
def test_database_refuses_an_invalid_row(model, fields, constraint_name):
    with pytest.raises(IntegrityError, match=constraint_name):
        model.objects.update(**fields)
