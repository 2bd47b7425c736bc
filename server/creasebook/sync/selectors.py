from collections.abc import Set
from typing import Any, NamedTuple
from uuid import UUID

from django.db import connection
from django.db.models.expressions import RawSQL
from django.shortcuts import get_object_or_404
from rest_framework import status

from creasebook.accounts.models import User
from creasebook.common.errors import ApiError
from creasebook.games.choices import RecordType
from creasebook.games.models import Game, Season
from creasebook.games.selectors import list_deleted_ids
from creasebook.sharing.selectors import require_read_access
from creasebook.sync.feed_sql import CHANGE_LIST_SQL, GAME_JSON_SQL, SEASON_JSON_SQL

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
    """Return a ChangesResponse with the first PAGE_SIZE records changed after `cursor`, plus the named records.

    It takes no lock. A record that changes between the queries is returned in its newer state, and again on the next read.
    """
    changes = _list_changes(owner_id, cursor, limit=PAGE_SIZE + 1)
    page = changes[:PAGE_SIZE]
    season_ids = {change.record_id for change in page if change.record_type == RecordType.SEASON} | named_season_ids
    game_ids = {change.record_id for change in page if change.record_type == RecordType.GAME} | named_game_ids
    seasons, season_deletions = _read_records(Season, SEASON_JSON_SQL, owner_id, season_ids)
    games, game_deletions = _read_records(Game, GAME_JSON_SQL, owner_id, game_ids)
    return {
        "cursor": page[-1].revision if page else cursor,
        "hasMore": len(changes) > PAGE_SIZE,
        "seasons": seasons,
        "games": games,
        "deletions": game_deletions + season_deletions,
    }


def _list_changes(owner_id: UUID, cursor: int, limit: int) -> list[Change]:
    with connection.cursor() as database_cursor:
        database_cursor.execute(CHANGE_LIST_SQL, {"owner_id": owner_id, "cursor": cursor, "limit": limit})
        return [Change(*row) for row in database_cursor]


def _read_records(
    model: type[Season | Game], json_sql: str, owner_id: UUID, record_ids: Set[UUID]
) -> tuple[list[JsonObject], list[JsonObject]]:
    """Return (records, deletions) for `record_ids`. An id that `owner_id` has neither stored nor deleted is omitted."""
    if not record_ids:
        return [], []
    rows = model.objects.filter(owner_id=owner_id, id__in=record_ids).order_by("revision")
    records = dict(rows.values_list("id", RawSQL(json_sql, [])))
    deleted_ids = list_deleted_ids(owner_id, model.record_type, record_ids - records.keys())
    return list(records.values()), [{"type": model.record_type, "id": record_id} for record_id in deleted_ids]
