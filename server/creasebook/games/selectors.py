from collections.abc import Collection, Generator
from typing import Any
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg, BoolOr
from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import F, OuterRef, Q, QuerySet
from django.db.models.functions import JSONObject
from django.shortcuts import get_object_or_404

from creasebook.accounts.models import User
from creasebook.achievements.badges import FinalGame, PeriodShots
from creasebook.common.errors import NoAccessError
from creasebook.games.choices import GameStatus, Outcome, RecordType
from creasebook.games.models import Game, Record, Season, ShotEvent, Tombstone
from creasebook.sharing.selectors import require_read_access

SEASON_ORDER = ("start_date", "id")
GAME_ORDER = ("start_at", "id")
SHOT_ORDER = ("period", "created_at", "id")

FINAL_GAME_CHUNK_SIZE = 50


def get_readable_record(*, user: User, model: type[Record], record_id: UUID) -> Record:
    record = get_object_or_404(model, id=record_id)
    require_read_access(user=user, owner_id=record.owner_id)
    return record


def get_writable_record(*, user: User, model: type[Record], record_id: UUID) -> Record:
    record = get_object_or_404(model, id=record_id)
    if record.owner_id != user.id:
        raise NoAccessError(f"Only its owner can change {record.record_type} {record_id}.")
    return record


def list_seasons(*, user: User, owner_id: UUID) -> QuerySet[Season]:
    require_read_access(user=user, owner_id=owner_id)
    return Season.objects.filter(owner_id=owner_id).order_by(*SEASON_ORDER)


def list_games(*, user: User, owner_id: UUID, season_id: UUID | None = None) -> QuerySet[Game]:
    require_read_access(user=user, owner_id=owner_id)
    games = Game.objects.filter(owner_id=owner_id).order_by(*GAME_ORDER)
    return games.filter(season_id=season_id) if season_id else games


def list_shots(*, user: User, game_id: UUID) -> QuerySet[ShotEvent]:
    get_readable_record(user=user, model=Game, record_id=game_id)
    return ShotEvent.objects.filter(game_id=game_id).order_by(*SHOT_ORDER)


def list_deleted_ids(owner_id: UUID, record_type: RecordType, record_ids: Collection[UUID]) -> list[UUID]:
    """Return those of `record_ids` that have a tombstone, in order of deletion."""
    if not record_ids:
        return []
    tombstones = Tombstone.objects.filter(owner_id=owner_id, record_type=record_type, record_id__in=record_ids)
    return list(tombstones.order_by("revision").values_list("record_id", flat=True))


def iterate_final_games(owner_id: UUID) -> Generator[FinalGame, None, None]:
    """Yield the input of the badge rules in playing order. Inside a transaction, PostgreSQL reads only the consumed chunks."""
    period_shots = JSONObject(
        is_goal_by_shot=ArrayAgg(Q(outcome=Outcome.GOAL), order_by=SHOT_ORDER), has_unlocated_shot=BoolOr(Q(x=None))
    )
    periods = ShotEvent.objects.filter(game=OuterRef("id")).values("period").annotate(shots=period_shots).order_by("period")
    games: QuerySet[Game, Any] = (
        Game.objects.filter(owner_id=owner_id, status=GameStatus.FINAL)
        .order_by(*GAME_ORDER)
        .values("id", "start_at", "saves", "goals_against", "minutes_played")
        .annotate(regulation_minutes=F("period_length_min") * F("period_count"), periods=ArraySubquery(periods.values("shots")))
    )
    for game in games.iterator(FINAL_GAME_CHUNK_SIZE):
        game["periods"] = [PeriodShots(**period) for period in game["periods"]]
        yield FinalGame(**game)
