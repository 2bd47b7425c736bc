import uuid
from typing import ClassVar

from django.db import models
from django.db.models import F, Q

from creasebook.accounts.models import User
from creasebook.games.choices import GameResult, GameStatus, HomeAway, NetZone, Outcome, Period, PeriodCount, RecordType, ShotType
from creasebook.games.limits import MAX_MINUTES_PLAYED, MAX_NAME_LENGTH, MAX_PERIOD_LENGTH_MIN


class Record(models.Model):
    """A row that clients create and edit offline. The client supplies id and updated_at; the later updated_at wins."""

    record_type: ClassVar[RecordType]

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    owner = models.ForeignKey(User, on_delete=models.CASCADE)
    updated_at = models.DateTimeField()

    class Meta:
        abstract = True


class Season(Record):
    record_type = RecordType.SEASON

    name = models.CharField(max_length=MAX_NAME_LENGTH)
    start_date = models.DateField()
    end_date = models.DateField()
    created_at = models.DateTimeField()
    revision = models.BigIntegerField(help_text="The owner's revision at the last change.")

    class Meta:
        indexes = [models.Index(name="season_owner_revision", fields=["owner", "revision"])]
        constraints = [
            models.CheckConstraint(name="season_name_not_empty", condition=~Q(name="")),
            models.CheckConstraint(name="season_starts_before_end", condition=Q(start_date__lt=F("end_date"))),
        ]

    def __str__(self) -> str:
        return f"Season {self.id}"


class Game(Record):
    record_type = RecordType.GAME

    season = models.ForeignKey(Season, on_delete=models.CASCADE, related_name="games")
    opponent = models.CharField(max_length=MAX_NAME_LENGTH)
    start_at = models.DateTimeField()
    home_away = models.CharField(choices=HomeAway)
    period_length_min = models.SmallIntegerField(default=15)
    period_count = models.SmallIntegerField(choices=PeriodCount, default=PeriodCount.THREE)
    status = models.CharField(choices=GameStatus, default=GameStatus.SCHEDULED)
    result = models.CharField(choices=GameResult, null=True)
    minutes_played = models.FloatField(null=True)
    status_updated_at = models.DateTimeField(help_text="updated_at of the version that supplied status, result and minutes_played.")
    shots = models.SmallIntegerField(default=0)
    saves = models.SmallIntegerField(default=0)
    goals_against = models.SmallIntegerField(default=0)
    revision = models.BigIntegerField(help_text="The owner's revision at the last change to the game or one of its shots.")

    class Meta:
        indexes = [
            models.Index(name="game_owner_revision", fields=["owner", "revision"]),
            models.Index(name="game_owner_start_at", fields=["owner", "start_at", "id"]),
        ]
        constraints = [
            models.CheckConstraint(name="game_opponent_not_empty", condition=~Q(opponent="")),
            models.CheckConstraint(name="game_home_away_valid", condition=Q(home_away__in=HomeAway.values)),
            models.CheckConstraint(
                name="game_period_length_valid", condition=Q(period_length_min__range=(1, MAX_PERIOD_LENGTH_MIN))
            ),
            models.CheckConstraint(name="game_period_count_valid", condition=Q(period_count__in=PeriodCount.values)),
            models.CheckConstraint(name="game_status_valid", condition=Q(status__in=GameStatus.values)),
            models.CheckConstraint(name="game_result_valid", condition=Q(result__in=GameResult.values)),
            models.CheckConstraint(name="game_minutes_played_valid", condition=Q(minutes_played__range=(0, MAX_MINUTES_PLAYED))),
            models.CheckConstraint(name="game_totals_consistent", condition=Q(shots=F("saves") + F("goals_against"))),
            models.CheckConstraint(
                name="game_final_has_result_and_minutes",
                condition=~Q(status=GameStatus.FINAL) | Q(result__isnull=False, minutes_played__isnull=False),
            ),
        ]

    def __str__(self) -> str:
        return f"Game {self.id}"

    @property
    def is_final(self) -> bool:
        return self.status == GameStatus.FINAL

    @property
    def status_index(self) -> int:
        return GameStatus.values.index(self.status)


class ShotEvent(Record):
    record_type = RecordType.SHOT

    game = models.ForeignKey(Game, on_delete=models.CASCADE, related_name="shot_events")
    period = models.CharField(choices=Period)
    x = models.FloatField(null=True)
    y = models.FloatField(null=True)
    outcome = models.CharField(choices=Outcome)
    shot_type = models.CharField(choices=ShotType, null=True)
    net_zone = models.CharField(choices=NetZone, null=True)
    device_id = models.UUIDField(null=True, help_text="The app installation that recorded the shot.")
    created_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.CheckConstraint(name="shot_period_valid", condition=Q(period__in=Period.values)),
            models.CheckConstraint(name="shot_location_in_range", condition=Q(x__range=(0, 1), y__range=(0, 1))),
            models.CheckConstraint(name="shot_outcome_valid", condition=Q(outcome__in=Outcome.values)),
            models.CheckConstraint(name="shot_type_valid", condition=Q(shot_type__in=ShotType.values)),
            models.CheckConstraint(
                name="shot_location_complete", condition=Q(x=None, y=None) | Q(x__isnull=False, y__isnull=False)
            ),
            models.CheckConstraint(name="shot_net_zone_valid", condition=Q(net_zone__in=NetZone.values)),
            models.CheckConstraint(name="shot_net_zone_only_on_goal", condition=Q(net_zone=None) | Q(outcome=Outcome.GOAL)),
        ]

    def __str__(self) -> str:
        return f"ShotEvent {self.id}"


class Tombstone(models.Model):
    """Marks `record_id` as deleted for one owner, so that a late upload cannot restore the record."""

    owner = models.ForeignKey(User, on_delete=models.CASCADE)
    record_type = models.CharField(choices=RecordType)
    record_id = models.UUIDField()
    revision = models.BigIntegerField()

    class Meta:
        indexes = [models.Index(name="tombstone_owner_revision", fields=["owner", "revision"])]
        constraints = [
            models.UniqueConstraint(name="tombstone_unique_record", fields=["owner", "record_id", "record_type"]),
            models.CheckConstraint(name="tombstone_record_type_valid", condition=Q(record_type__in=RecordType.values)),
        ]

    def __str__(self) -> str:
        return f"Tombstone of {self.record_type} {self.record_id}"
