from django.db import models


class RecordType(models.TextChoices):
    SEASON = "season"
    GAME = "game"
    SHOT = "shot"


class HomeAway(models.TextChoices):
    HOME = "home"
    AWAY = "away"


class PeriodCount(models.IntegerChoices):
    TWO = 2
    THREE = 3


class GameStatus(models.TextChoices):
    """Members are declared in transition order."""

    SCHEDULED = "scheduled"
    LIVE = "live"
    FINAL = "final"


class GameResult(models.TextChoices):
    WIN = "win"
    LOSS = "loss"
    TIE = "tie"
    OVERTIME_LOSS = "otl"


class Period(models.TextChoices):
    """The values sort in playing order."""

    FIRST = "1"
    SECOND = "2"
    THIRD = "3"
    OVERTIME = "OT"


class Outcome(models.TextChoices):
    SAVE = "save"
    GOAL = "goal"


class ShotType(models.TextChoices):
    WRIST = "wrist"
    SLAP = "slap"
    SNAP = "snap"
    BACKHAND = "backhand"
    DEFLECTION = "deflection"
    REBOUND = "rebound"
    BREAKAWAY = "breakaway"
    PENALTY_SHOT = "penalty_shot"


class NetZone(models.TextChoices):
    GLOVE_HIGH = "glove_high"
    GLOVE_LOW = "glove_low"
    BLOCKER_HIGH = "blocker_high"
    BLOCKER_LOW = "blocker_low"
    FIVE_HOLE = "five_hole"
