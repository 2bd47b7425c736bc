from dataclasses import dataclass, field

from django.db import models

from creasebook.games.choices import RecordType

FieldErrors = dict[str, list[str]]


class RejectionCode(models.TextChoices):
    """Members are declared in order of precedence. The label is the message of the rejection."""

    VALIDATION_FAILED = "validation_failed", "One or more fields are invalid."
    ID_CONFLICT = "id_conflict", "The id of the record or of its parent belongs to another account."
    PARENT_DELETED = "parent_deleted", "The parent record has been deleted."
    RECORD_DELETED = "record_deleted", "The record with this id has been deleted."
    PARENT_MISSING = "parent_missing", "The parent record does not exist."
    DELETION_CONFLICT = "deletion_conflict", "The game has shots that are not in shotIds, or the season still has games."
    LIMIT_EXCEEDED = "limit_exceeded", "The account or game already has the maximum number of records of this type."


@dataclass(frozen=True)
class Rejection:
    """The refusal of one record or deletion. The other items of its request are unaffected."""

    record_type: RecordType
    record_id: str
    code: RejectionCode
    field_errors: FieldErrors = field(default_factory=dict)
