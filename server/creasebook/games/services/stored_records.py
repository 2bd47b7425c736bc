from collections.abc import Collection
from typing import Generic, TypeVar
from uuid import UUID

from creasebook.accounts.models import User
from creasebook.games.models import Game, Season, ShotEvent
from creasebook.games.rejections import RejectionCode
from creasebook.games.selectors import list_deleted_ids

RecordT = TypeVar("RecordT", Season, Game, ShotEvent)
ParentT = TypeVar("ParentT", Season, Game)


class StoredRecords(Generic[RecordT]):
    """The database state of `record_ids` as seen by `owner`, read in at most two queries whatever their number."""

    def __init__(self, model: type[RecordT], owner: User, record_ids: Collection[UUID]) -> None:
        rows = model.objects.filter(id__in=record_ids)
        self.model: type[RecordT] = model
        self.owned: dict[UUID, RecordT] = {row.id: row for row in rows if row.owner_id == owner.id}
        self.foreign_ids: set[UUID] = {row.id for row in rows if row.owner_id != owner.id}
        self.deleted_ids: set[UUID] = set(list_deleted_ids(owner.id, model.record_type, record_ids - self.owned.keys()))

    def write_records(self, records: Collection[RecordT]) -> None:
        """Insert the new records and overwrite the owned ones.

        An upsert of a new record could overwrite a row that another account inserts concurrently, so new records use a plain
        INSERT, which raises IntegrityError instead. It is ordered by id so that two such statements cannot deadlock.
        """
        new_records = [record for record in records if record.id not in self.owned]
        self.model.objects.bulk_create(sorted(new_records, key=lambda record: record.id))
        overwrite_records(self.model, [record for record in records if record.id in self.owned])


def overwrite_records(model: type[RecordT], records: Collection[RecordT]) -> None:
    """Update existing rows of the locked owner in one statement. Unlike bulk_update, an upsert needs no CASE expressions."""
    field_names = [field.name for field in model._meta.fields if not field.primary_key]
    model.objects.bulk_create(records, update_conflicts=True, unique_fields=["id"], update_fields=field_names)


def find_id_rejection(
    record_id: UUID, records: StoredRecords[RecordT], parent_id: UUID, parents: StoredRecords[ParentT]
) -> RejectionCode | None:
    """Return the reason why `record_id` cannot be stored as a child of `parent_id`, or None if it can."""
    if record_id in records.foreign_ids or parent_id in parents.foreign_ids:
        return RejectionCode.ID_CONFLICT
    if parent_id in parents.deleted_ids:
        return RejectionCode.PARENT_DELETED
    if record_id in records.deleted_ids:
        return RejectionCode.RECORD_DELETED
    if parent_id not in parents.owned:
        return RejectionCode.PARENT_MISSING
    return None
