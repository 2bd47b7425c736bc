from collections.abc import Iterable
from contextlib import suppress
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from creasebook.games.choices import RecordType
from creasebook.games.rejections import FieldErrors, Rejection, RejectionCode


@dataclass(frozen=True)
class UploadItem:
    """One record or deletion of a request. It has either validated_fields or field_errors."""

    raw_fields: dict[str, Any]
    validated_fields: dict[str, Any] = field(default_factory=dict)
    field_errors: FieldErrors = field(default_factory=dict)

    def get_raw_text(self, field_name: str) -> str:
        value = self.raw_fields.get(field_name)
        return value if isinstance(value, str) and value.isprintable() else ""


@dataclass(frozen=True)
class Upload:
    """The body of POST /sync."""

    cursor: int
    seasons: list[UploadItem]
    games: list[UploadItem]
    shots: list[UploadItem]
    deletions: list[UploadItem]

    @property
    def has_items(self) -> bool:
        return any([self.seasons, self.games, self.shots, self.deletions])

    def get_deletions(self, record_type: RecordType) -> list[UploadItem]:
        return [item for item in self.deletions if item.get_raw_text("type") == record_type]

    def get_items(self, record_type: RecordType) -> list[UploadItem]:
        """Return the records and the deletions of `record_type`."""
        records = {RecordType.SEASON: self.seasons, RecordType.GAME: self.games, RecordType.SHOT: self.shots}
        return records[record_type] + self.get_deletions(record_type)

    def get_validation_rejections(self) -> list[Rejection]:
        return [
            Rejection(record_type, item.get_raw_text("id"), RejectionCode.VALIDATION_FAILED, item.field_errors)
            for record_type in RecordType
            for item in self.get_items(record_type)
            if item.field_errors
        ]

    def get_named_season_ids(self) -> set[UUID]:
        return _parse_ids(self.get_items(RecordType.SEASON), "id")

    def get_named_game_ids(self) -> set[UUID]:
        return _parse_ids(self.get_items(RecordType.GAME), "id") | _parse_ids(self.shots, "gameId")


def get_validated_fields(items: Iterable[UploadItem]) -> list[dict[str, Any]]:
    return [item.validated_fields for item in items if not item.field_errors]


def _parse_ids(items: Iterable[UploadItem], field_name: str) -> set[UUID]:
    """Return every well-formed UUID in `field_name`, including those of items that failed validation."""
    ids: set[UUID] = set()
    for item in items:
        with suppress(ValueError):
            ids.add(UUID(item.get_raw_text(field_name)))
    return ids
