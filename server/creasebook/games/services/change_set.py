from collections.abc import Callable, Iterable
from contextlib import closing
from dataclasses import dataclass, field
from uuid import UUID

from django.db import IntegrityError, transaction

from creasebook.accounts.models import User
from creasebook.accounts.selectors import lock_user
from creasebook.achievements.services import recalculate_achievements
from creasebook.games.choices import RecordType
from creasebook.games.models import Game, Tombstone
from creasebook.games.rejections import FieldErrors, Rejection, RejectionCode
from creasebook.games.selectors import iterate_final_games
from creasebook.sharing.services import notify_owner_data_changed


@dataclass
class ChangeSet:
    """The state of one write transaction, during which the row of `owner` is locked."""

    owner: User
    rejections: list[Rejection] = field(default_factory=list)
    changed_game_ids: set[UUID] = field(default_factory=set)
    has_final_game_changes: bool = False

    def allocate_revision(self) -> int:
        self.owner.revision += 1
        return self.owner.revision

    def mark_games_changed(self, games: Iterable[Game]) -> None:
        """Give each of `games` a new revision. The caller saves them."""
        for game in games:
            game.revision = self.allocate_revision()
            self.changed_game_ids.add(game.id)
            self.has_final_game_changes |= game.is_final

    def create_tombstones(self, record_type: RecordType, record_ids: Iterable[UUID]) -> None:
        Tombstone.objects.bulk_create(
            Tombstone(owner=self.owner, record_type=record_type, record_id=record_id, revision=self.allocate_revision())
            for record_id in record_ids
        )

    def reject_record(self, record_type: RecordType, record_id: UUID, code: RejectionCode) -> None:
        self.rejections.append(Rejection(record_type, str(record_id), code))

    def reject_fields(self, record_type: RecordType, record_id: UUID, field_errors: FieldErrors) -> None:
        self.rejections.append(Rejection(record_type, str(record_id), RejectionCode.VALIDATION_FAILED, field_errors))


def commit_changes(owner: User, apply_changes: Callable[[ChangeSet], None]) -> ChangeSet:
    """Call `apply_changes` in a transaction. Every write to a season, game or shot goes through here.

    The lock on `owner` serializes that owner's writes, so revisions become visible in increasing order.
    """
    try:
        return _run_transaction(owner.id, apply_changes)
    except IntegrityError:
        # Another account inserted the same id concurrently. The retry reads that row and reports id_conflict.
        return _run_transaction(owner.id, apply_changes)


@transaction.atomic
def _run_transaction(owner_id: UUID, apply_changes: Callable[[ChangeSet], None]) -> ChangeSet:
    owner = lock_user(owner_id)
    initial_revision = owner.revision
    changes = ChangeSet(owner)
    apply_changes(changes)
    if changes.has_final_game_changes:
        with closing(iterate_final_games(owner.id)) as final_games:
            recalculate_achievements(owner, final_games)
    if owner.revision != initial_revision:
        owner.save(update_fields=["revision"])
        notify_owner_data_changed(owner.id)
    return changes
