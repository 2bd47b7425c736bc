from collections.abc import Set
from typing import Any, NamedTuple
from uuid import UUID

from django.db.models import Q, Value
from django.db.models.functions import JSONObject
from django.shortcuts import get_object_or_404
from rest_framework import status

from creasebook.accounts.models import User
from creasebook.common.errors import ApiError
from creasebook.games.choices import RecordType
from creasebook.games.models import Game, Season, Tombstone
from creasebook.sharing.selectors import require_read_access
from creasebook.sync.json_expressions import DELETION_JSON, GAME_JSON, SEASON_JSON

PAGE_SIZE = 100

JsonObject = dict[str, Any]


class Change(NamedTuple):
    revision: int
    record_id: UUID
    record_type: str


class CursorInvalidError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    default_code = "cursor_invalid"


def require_valid_cursor(owner: User, cursor: int) -> None:
    if cursor > owner.revision:
        raise CursorInvalidError(f"cursor is greater than the owner's revision {owner.revision}.")


def get_readable_change_page(*, user: User, owner_id: UUID, cursor: int) -> JsonObject:
    require_read_access(user=user, owner_id=owner_id)
    require_valid_cursor(get_object_or_404(User, id=owner_id), cursor)
    return get_change_page(owner_id, cursor)


def get_change_page(
    owner_id: UUID, cursor: int, *, named_season_ids: Set[UUID] = frozenset(), named_game_ids: Set[UUID] = frozenset()
) -> JsonObject:
    """Return a ChangesResponse with the first PAGE_SIZE records changed after cursor, plus the named records.

    It takes no lock. A record that changes between the queries is returned in its newer state, and again on the next read.
    """
    changes = _list_changes(owner_id, cursor, limit=PAGE_SIZE + 1)
    page = changes[:PAGE_SIZE]
    season_ids = {change.record_id for change in page if change.record_type == RecordType.SEASON} | named_season_ids
    game_ids = {change.record_id for change in page if change.record_type == RecordType.GAME} | named_game_ids
    seasons, season_deletions = _read_records(Season, SEASON_JSON, owner_id, season_ids)
    games, game_deletions = _read_records(Game, GAME_JSON, owner_id, game_ids)
    return {
        "cursor": page[-1].revision if page else cursor,
        "hasMore": len(changes) > PAGE_SIZE,
        "seasons": seasons,
        "games": games,
        "deletions": game_deletions + season_deletions,
    }


def _list_changes(owner_id: UUID, cursor: int, limit: int) -> list[Change]:
    """Read the three tables in one statement: with separate snapshots, the cursor could skip a concurrent change."""
    is_after_cursor = Q(owner_id=owner_id, revision__gt=cursor)
    seasons = Season.objects.filter(is_after_cursor).values_list("revision", "id", Value(RecordType.SEASON))
    games = Game.objects.filter(is_after_cursor).values_list("revision", "id", Value(RecordType.GAME))
    tombstones = Tombstone.objects.filter(is_after_cursor).exclude(record_type=RecordType.SHOT)
    rows = tombstones.values_list("revision", "record_id", "record_type").union(seasons, games, all=True)
    return [Change(*row) for row in rows.order_by("revision")[:limit]]


def _read_records(
    model: type[Season | Game], json_expression: JSONObject, owner_id: UUID, record_ids: Set[UUID]
) -> tuple[list[JsonObject], list[JsonObject]]:
    """Return (records, deletions) for record_ids. An id that owner_id has neither stored nor deleted is omitted."""
    if not record_ids:
        return [], []
    rows = model.objects.filter(owner_id=owner_id, id__in=record_ids)
    records = dict(rows.order_by("revision").values_list("id", json_expression))
    tombstones = Tombstone.objects.filter(
        owner_id=owner_id, record_type=model.record_type, record_id__in=record_ids - records.keys()
    )
    return list(records.values()), list(tombstones.order_by("revision").values_list(DELETION_JSON, flat=True))
