from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from creasebook.accounts.models import User
from creasebook.games.models import AnyRecord, Game, Season, ShotEvent
from creasebook.sharing.selectors import require_read_access

SEASON_ORDER = ("start_date", "id")
GAME_ORDER = ("start_at", "id")
SHOT_ORDER = ("period", "created_at", "id")


def get_record(*, user: User, model: type[AnyRecord], record_id: UUID) -> AnyRecord:
    record = get_object_or_404(model, id=record_id)
    require_read_access(user=user, owner_id=record.owner_id)
    return record


def list_seasons(*, user: User, owner_id: UUID) -> QuerySet[Season]:
    require_read_access(user=user, owner_id=owner_id)
    return Season.objects.filter(owner_id=owner_id).order_by(*SEASON_ORDER)


def list_games(*, user: User, owner_id: UUID, season_id: UUID | None = None) -> QuerySet[Game]:
    require_read_access(user=user, owner_id=owner_id)
    games = Game.objects.filter(owner_id=owner_id).order_by(*GAME_ORDER)
    return games.filter(season_id=season_id) if season_id else games


def list_shots(*, user: User, game_id: UUID) -> QuerySet[ShotEvent]:
    get_record(user=user, model=Game, record_id=game_id)
    return ShotEvent.objects.filter(game_id=game_id).order_by(*SHOT_ORDER)
