"""SQL expressions that build the JSON of the change feed in PostgreSQL.

This is several times faster than model instances and serializers, and a game is read in the same snapshot as its shots.
"""

from typing import Any

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Func, OuterRef, TextField
from django.db.models.functions import JSONObject
from rest_framework.serializers import DateTimeField, Serializer

from creasebook.games.models import ShotEvent
from creasebook.games.selectors import SHOT_ORDER
from creasebook.games.serializers import GameSerializer, SeasonSerializer, ShotEventSerializer
from creasebook.sync.serializers import DeletionSerializer


class IsoTimestamp(Func):
    template = """to_char(%(expressions)s AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')"""
    output_field = TextField()


def _build_json_object(serializer: Serializer[Any], **subqueries: ArraySubquery) -> JSONObject:
    """Return an expression with the same output as serializer, whose field sources must all be columns."""
    columns = {
        name: IsoTimestamp(field.source) if isinstance(field, DateTimeField) else field.source
        for name, field in serializer.fields.items()
    }
    return JSONObject(**columns, **subqueries)


_shots_of_game = ShotEvent.objects.filter(game_id=OuterRef("id")).order_by(*SHOT_ORDER)

SEASON_JSON = _build_json_object(SeasonSerializer())
SHOT_JSON = _build_json_object(ShotEventSerializer())
GAME_JSON = _build_json_object(GameSerializer(), shotEvents=ArraySubquery(_shots_of_game.values(json=SHOT_JSON)))
DELETION_JSON = _build_json_object(DeletionSerializer())
