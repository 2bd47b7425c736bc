from collections.abc import Collection, Sequence
from uuid import UUID

from creasebook.games import limits
from creasebook.games.choices import RecordType
from creasebook.games.models import Game, Season
from creasebook.games.rejections import RejectionCode
from creasebook.games.services.change_set import ChangeSet
from creasebook.games.services.stored_records import StoredRecords


def save_seasons(changes: ChangeSet, seasons: Sequence[Season]) -> None:
    """Store each of `seasons` that is new or has a later updated_at than its stored version."""
    if not seasons:
        return
    stored = StoredRecords(Season, changes.owner, {season.id for season in seasons})
    season_count = Season.objects.filter(owner=changes.owner).count()
    accepted: dict[UUID, Season] = {}
    for season in seasons:
        current = accepted.get(season.id) or stored.owned.get(season.id)
        if season.start_date >= season.end_date:
            changes.reject_fields(RecordType.SEASON, season.id, {"endDate": ["endDate must be after startDate."]})
        elif season.id in stored.foreign_ids:
            changes.reject_record(RecordType.SEASON, season.id, RejectionCode.ID_CONFLICT)
        elif season.id in stored.deleted_ids:
            changes.reject_record(RecordType.SEASON, season.id, RejectionCode.RECORD_DELETED)
        elif current is None and season_count >= limits.MAX_SEASONS_PER_OWNER:
            changes.reject_record(RecordType.SEASON, season.id, RejectionCode.LIMIT_EXCEEDED)
        elif current is None:
            season_count += 1
            accepted[season.id] = season
        elif season.updated_at > current.updated_at:
            accepted[season.id] = season
    for season in accepted.values():
        season.revision = changes.allocate_revision()
    stored.write_records(accepted.values())


def delete_seasons(changes: ChangeSet, season_ids: Collection[UUID]) -> None:
    """Delete each season that has no games. An unknown id gets a tombstone too."""
    if not season_ids:
        return
    stored = StoredRecords(Season, changes.owner, season_ids)
    ids_with_games = set(Game.objects.filter(season_id__in=stored.owned).values_list("season_id", flat=True).distinct())
    accepted_ids: set[UUID] = set()
    for season_id in season_ids:
        if season_id in stored.foreign_ids:
            changes.reject_record(RecordType.SEASON, season_id, RejectionCode.ID_CONFLICT)
        elif season_id in ids_with_games:
            changes.reject_record(RecordType.SEASON, season_id, RejectionCode.DELETION_CONFLICT)
        elif season_id not in stored.deleted_ids:
            accepted_ids.add(season_id)
    Season.objects.filter(owner=changes.owner, id__in=accepted_ids).delete()
    changes.create_tombstones(RecordType.SEASON, accepted_ids)
