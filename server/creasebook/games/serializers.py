from typing import Any

from rest_framework import serializers

from creasebook.common import fields
from creasebook.games.choices import GameResult, GameStatus, HomeAway, NetZone, Outcome, Period, PeriodCount, ShotType
from creasebook.games.limits import MAX_MINUTES_PLAYED, MAX_NAME_LENGTH, MAX_PERIOD_LENGTH_MIN
from creasebook.sharing.serializers import OwnerQuerySerializer

COORDINATE_DECIMAL_PLACES = 4


class CoordinateField(fields.FloatField):
    def __init__(self) -> None:
        super().__init__(min_value=0, max_value=1, allow_null=True, help_text="x and y are both null if the location is unknown.")

    def run_validation(self, data: Any = serializers.empty) -> Any:
        coordinate = super().run_validation(data)
        return None if coordinate is None else round(coordinate, COORDINATE_DECIMAL_PLACES)


class RecordSerializer(serializers.Serializer[Any]):
    # Responses contain every field. A request serializer lists the fields that may be omitted, and those that it ignores.
    optional_fields: tuple[str, ...] = ()
    ignored_fields: tuple[str, ...] = ()

    id = fields.UUIDField()
    ownerId = fields.UUIDField(source="owner_id", read_only=True)
    updatedAt = fields.DateTimeField(source="updated_at")

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        for field_name in self.optional_fields:
            self.fields[field_name].required = False
        for field_name in self.ignored_fields:
            del self.fields[field_name]


class SeasonSerializer(RecordSerializer):
    name = fields.TextField(max_length=MAX_NAME_LENGTH)
    startDate = fields.DateField(source="start_date")
    endDate = fields.DateField(source="end_date")
    createdAt = fields.DateTimeField(source="created_at")


class GameSerializer(RecordSerializer):
    seasonId = fields.UUIDField(source="season_id")
    opponent = fields.TextField(max_length=MAX_NAME_LENGTH)
    startAt = fields.DateTimeField(source="start_at")
    homeAway = fields.ChoiceField(HomeAway.choices, source="home_away")
    periodLengthMin = fields.IntegerField(source="period_length_min", min_value=1, max_value=MAX_PERIOD_LENGTH_MIN)
    periodCount = fields.ChoiceField(PeriodCount.choices, source="period_count")
    status = fields.ChoiceField(GameStatus.choices)
    result = fields.ChoiceField(GameResult.choices, allow_null=True)
    minutesPlayed = fields.FloatField(source="minutes_played", min_value=0, max_value=MAX_MINUTES_PLAYED, allow_null=True)
    shots = fields.IntegerField(read_only=True)
    saves = fields.IntegerField(read_only=True)
    goalsAgainst = fields.IntegerField(source="goals_against", read_only=True)


class ShotEventSerializer(RecordSerializer):
    gameId = fields.UUIDField(source="game_id")
    period = fields.ChoiceField(Period.choices)
    x = CoordinateField()
    y = CoordinateField()
    outcome = fields.ChoiceField(Outcome.choices)
    shotType = fields.ChoiceField(ShotType.choices, source="shot_type", allow_null=True)
    netZone = fields.ChoiceField(NetZone.choices, source="net_zone", allow_null=True, help_text="Null unless outcome is goal.")
    deviceId = fields.UUIDField(source="device_id", allow_null=True)
    createdAt = fields.DateTimeField(source="created_at")


# Items of POST /sync, where the client supplies the id and the timestamps.


class SeasonUploadSerializer(SeasonSerializer):
    optional_fields = ()


class GameUploadSerializer(GameSerializer):
    optional_fields = ("periodLengthMin", "periodCount", "status", "result", "minutesPlayed")


class ShotEventUploadSerializer(ShotEventSerializer):
    optional_fields = ("shotType", "netZone", "deviceId")


# Bodies of the single-record routes, where the server supplies updatedAt.


class SeasonWriteSerializer(SeasonSerializer):
    optional_fields = ("id", "createdAt")
    ignored_fields = ("updatedAt",)


class GameWriteSerializer(GameSerializer):
    optional_fields = ("id", *GameUploadSerializer.optional_fields)
    ignored_fields = ("updatedAt",)


class ShotEventWriteSerializer(ShotEventSerializer):
    optional_fields = ("id", "createdAt", *ShotEventUploadSerializer.optional_fields)
    ignored_fields = ("updatedAt",)


# Query strings of the list routes.


class GameQuerySerializer(OwnerQuerySerializer):
    seasonId = serializers.UUIDField(source="season_id", required=False)


class ShotQuerySerializer(serializers.Serializer[Any]):
    gameId = serializers.UUIDField(source="game_id")
