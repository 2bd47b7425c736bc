from collections.abc import Set
from typing import Any, NamedTuple
from uuid import UUID

from django.db.models import Q, QuerySet, Value
from django.shortcuts import get_object_or_404
from rest_framework import status

from creasebook.accounts.models import User
from creasebook.common.errors import ApiError
from creasebook.games.choices import RecordType
from creasebook.games.models import Game, Season, Tombstone
from creasebook.games.selectors import list_deleted_ids
from creasebook.sharing.selectors import require_read_access
from creasebook.sync.feed_rows import GAME_ROWS, SEASON_ROWS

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
    page = get_change_page(owner_id, cursor)
    # A change after `cursor` proves that it is valid, which saves a query on each read of a live game.
    if page["cursor"] == cursor:
        require_valid_cursor(get_object_or_404(User, id=owner_id), cursor)
    return page


def get_change_page(
    owner_id: UUID, cursor: int, *, named_season_ids: Set[UUID] = frozenset(), named_game_ids: Set[UUID] = frozenset()
) -> JsonObject:
    """Return a ChangesResponse with the first PAGE_SIZE records changed after `cursor`, plus the named records.

    It takes no lock. A record that changes between the queries is returned in its newer state, and again on the next read.
    """
    changes = _list_changes(owner_id, cursor, limit=PAGE_SIZE + 1)
    page = changes[:PAGE_SIZE]
    season_ids = {change.record_id for change in page if change.record_type == RecordType.SEASON} | named_season_ids
    game_ids = {change.record_id for change in page if change.record_type == RecordType.GAME} | named_game_ids
    seasons, season_deletions = _read_records(RecordType.SEASON, SEASON_ROWS, owner_id, season_ids)
    games, game_deletions = _read_records(RecordType.GAME, GAME_ROWS, owner_id, game_ids)
    return {
        "cursor": page[-1].revision if page else cursor,
        "hasMore": len(changes) > PAGE_SIZE,
        "seasons": seasons,
        "games": games,
        "deletions": game_deletions + season_deletions,
    }


def _list_changes(owner_id: UUID, cursor: int, limit: int) -> list[Change]:
    """Read all three tables in one statement. With a snapshot per table, the next cursor could skip a concurrent change."""
    is_changed = Q(owner_id=owner_id, revision__gt=cursor)
    seasons = Season.objects.filter(is_changed).values_list("revision", "id", Value(RecordType.SEASON))
    games = Game.objects.filter(is_changed).values_list("revision", "id", Value(RecordType.GAME))
    tombstones = Tombstone.objects.filter(is_changed).exclude(record_type=RecordType.SHOT)
    changes = seasons.union(games, tombstones.values_list("revision", "record_id", "record_type"), all=True)
    return [Change(*row) for row in changes.order_by("revision")[:limit]]


def _read_records(
    record_type: RecordType, rows: QuerySet[Any, Any], owner_id: UUID, record_ids: Set[UUID]
) -> tuple[list[JsonObject], list[JsonObject]]:
    """Return (records, deletions) for `record_ids`. An id that `owner_id` has neither stored nor deleted is omitted."""
    if not record_ids:
        return [], []
    records = list(rows.filter(owner_id=owner_id, id__in=record_ids).order_by("revision"))
    deleted_ids = list_deleted_ids(owner_id, record_type, record_ids - {record["id"] for record in records})
    return records, [{"type": record_type, "id": record_id} for record_id in deleted_ids]
