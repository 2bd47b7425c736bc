"""The SQL of the change feed, which every viewer reads after every shot of a live game.

PostgreSQL builds the JSON, so no model instance is created and a game is read in the same snapshot as its shots.
The SQL is constant text because compiling the equivalent ORM expressions takes longer than executing them.
"""

from typing import Any

from rest_framework.serializers import DateTimeField, Serializer

from creasebook.games.selectors import SHOT_ORDER
from creasebook.games.serializers import GameSerializer, SeasonSerializer, ShotEventSerializer

# One statement, because with a snapshot per table the cursor could skip a concurrent change.
CHANGE_LIST_SQL = """
    SELECT revision, record_id, record_type
    FROM (
        SELECT owner_id, revision, record_id, record_type::text FROM games_tombstone
        UNION ALL SELECT owner_id, revision, id, 'season' FROM games_season
        UNION ALL SELECT owner_id, revision, id, 'game' FROM games_game
    ) AS changes
    WHERE owner_id = %(owner_id)s AND revision > %(cursor)s AND record_type != 'shot'
    ORDER BY revision
    LIMIT %(limit)s
"""

FORMAT_TIME_SQL = """to_char({column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')"""


def _build_json_sql(serializer: Serializer[Any], **extra_values: str) -> str:
    """Return an expression with the same output as `serializer`, whose field sources must all be column names."""
    values = {
        key: FORMAT_TIME_SQL.format(column=field.source) if isinstance(field, DateTimeField) else field.source
        for key, field in serializer.fields.items()
    }
    arguments = ", ".join(f"'{key}', {value}" for key, value in (values | extra_values).items())
    return f"json_build_object({arguments})"


SEASON_JSON_SQL = _build_json_sql(SeasonSerializer())
SHOT_JSON_SQL = _build_json_sql(ShotEventSerializer())
GAME_JSON_SQL = _build_json_sql(
    GameSerializer(),
    shotEvents=f"ARRAY(SELECT {SHOT_JSON_SQL} FROM games_shotevent WHERE game_id = games_game.id ORDER BY {', '.join(SHOT_ORDER)})",
)
