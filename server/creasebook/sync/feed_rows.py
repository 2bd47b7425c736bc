"""Querysets whose rows have the keys of the record serializers, so the change feed creates no model instances."""

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import CharField, F, Func, OuterRef, Value
from django.db.models.functions import JSONObject

from creasebook.games.models import Game, Season, ShotEvent
from creasebook.games.selectors import SHOT_ORDER


def _format_time_column(field_name: str) -> Func:
    """The equivalent of `format_time` inside a JSONObject. Django sets the time zone of the connection to UTC."""
    return Func(field_name, Value('YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'), function="to_char", output_field=CharField())


SEASON_ROWS = Season.objects.values(
    "id",
    "name",
    ownerId=F("owner_id"),
    startDate=F("start_date"),
    endDate=F("end_date"),
    createdAt=F("created_at"),
    updatedAt=F("updated_at"),
)

SHOT_OBJECT = JSONObject(
    id="id",
    ownerId="owner_id",
    gameId="game_id",
    period="period",
    x="x",
    y="y",
    outcome="outcome",
    shotType="shot_type",
    netZone="net_zone",
    deviceId="device_id",
    createdAt=_format_time_column("created_at"),
    updatedAt=_format_time_column("updated_at"),
)

GAME_ROWS = Game.objects.values(
    "id",
    "opponent",
    "status",
    "result",
    "shots",
    "saves",
    ownerId=F("owner_id"),
    seasonId=F("season_id"),
    startAt=F("start_at"),
    homeAway=F("home_away"),
    periodLengthMin=F("period_length_min"),
    periodCount=F("period_count"),
    minutesPlayed=F("minutes_played"),
    goalsAgainst=F("goals_against"),
    updatedAt=F("updated_at"),
    # A subquery reads the shots in the same snapshot as their game. A second query could return shots of a later version.
    shotEvents=ArraySubquery(ShotEvent.objects.filter(game=OuterRef("id")).order_by(*SHOT_ORDER).values(json=SHOT_OBJECT)),
)
