"""Single-record writes. They call the batch services that POST /sync uses, but the server supplies the timestamps."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from django.db.models import Max
from rest_framework import status
from rest_framework.exceptions import APIException, ValidationError

from creasebook.accounts.models import User
from creasebook.common.clock import get_current_time
from creasebook.common.errors import ApiError, LimitExceededError, NoAccessError
from creasebook.games.choices import GameStatus, RecordType
from creasebook.games.models import Game, Record, Season, ShotEvent
from creasebook.games.rejections import Rejection, RejectionCode
from creasebook.games.selectors import get_writable_record
from creasebook.games.services.change_set import ChangeSet, commit_changes
from creasebook.games.services.games import delete_games_unconditionally, save_games
from creasebook.games.services.seasons import delete_seasons, save_seasons
from creasebook.games.services.shots import delete_shots, save_shots


class RecordDeletedError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    default_code = RejectionCode.RECORD_DELETED.value
    default_detail = RejectionCode.RECORD_DELETED.label


def create_record(*, owner: User, model: type[Record], fields: dict[str, Any]) -> UUID:
    """Create a record and return its id. If `owner` already has a record with the id in `fields`, that record stays unchanged."""
    record = model(owner=owner, updated_at=get_current_time(), **fields)

    def apply_changes(changes: ChangeSet) -> None:
        if "id" in fields and model._default_manager.filter(owner=owner, id=record.id).exists():
            return
        if "created_at" not in fields:
            _set_created_at(record)
        _save_record(changes, record)

    commit_changes(owner, apply_changes)
    return record.id


def update_record(*, owner: User, model: type[Record], record_id: UUID, fields: dict[str, Any]) -> None:
    def apply_changes(changes: ChangeSet) -> None:
        record = get_writable_record(user=owner, model=model, record_id=record_id)
        if isinstance(record, Game) and GameStatus.values.index(fields.get("status", record.status)) < record.status_index:
            raise ValidationError({"status": [f"status cannot change from {record.status} to {fields['status']}."]})
        for field_name, value in fields.items():
            setattr(record, field_name, value)
        record.id = record_id  # The id in the path takes precedence over one in the body.
        record.updated_at = _get_timestamp_after(record.updated_at)
        _save_record(changes, record)

    commit_changes(owner, apply_changes)


def delete_record(*, owner: User, model: type[Record], record_id: UUID) -> None:
    """Delete the record and all its descendants."""

    def apply_changes(changes: ChangeSet) -> None:
        match get_writable_record(user=owner, model=model, record_id=record_id):
            case Season() as season:
                delete_games_unconditionally(changes, set(season.games.values_list("id", flat=True)))
                delete_seasons(changes, {record_id})
            case Game():
                delete_games_unconditionally(changes, {record_id})
            case ShotEvent():
                delete_shots(changes, {record_id})

    commit_changes(owner, apply_changes)


def _get_timestamp_after(previous: datetime) -> datetime:
    return max(get_current_time(), previous + timedelta(milliseconds=1))


def _set_created_at(record: Record) -> None:
    match record:
        case Season():
            record.created_at = record.updated_at
        case ShotEvent():
            latest = ShotEvent.objects.filter(game_id=record.game_id).aggregate(latest=Max("created_at"))["latest"]
            record.created_at = _get_timestamp_after(latest) if latest else record.updated_at


def _save_record(changes: ChangeSet, record: Record) -> None:
    match record:
        case Season():
            save_seasons(changes, [record])
        case Game():
            save_games(changes, [record])
        case ShotEvent():
            save_shots(changes, [record])
    if changes.rejections:
        raise _convert_rejection_to_error(changes.rejections[0])


def _convert_rejection_to_error(rejection: Rejection) -> APIException:
    message = rejection.code.label
    match rejection.code:
        case RejectionCode.ID_CONFLICT:
            return NoAccessError(message)
        case RejectionCode.RECORD_DELETED:
            return RecordDeletedError()
        case RejectionCode.LIMIT_EXCEEDED:
            return LimitExceededError(message)
        case RejectionCode.PARENT_DELETED | RejectionCode.PARENT_MISSING:
            return ValidationError({"seasonId" if rejection.record_type == RecordType.GAME else "gameId": [message]})
        case _:
            return ValidationError(rejection.field_errors)
