"""Serializer fields that, unlike DRF's, accept only their own JSON type."""

import re
from datetime import UTC, date, datetime
from typing import Any
from uuid import UUID

from rest_framework import serializers

from creasebook.common.clock import format_time

MIN_YEAR = 1970
MAX_YEAR = 2200


def _require_type(value: object, expected_types: tuple[type, ...], description: str) -> None:
    # Compares exact types, because bool is a subclass of int.
    if type(value) not in expected_types:
        raise serializers.ValidationError(f"Must be {description}.")


def _require_supported_year(value: date) -> None:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise serializers.ValidationError(f"The year must be between {MIN_YEAR} and {MAX_YEAR}.")


class TextField(serializers.CharField):
    """Trimmed text, with its length counted in code points. NUL and lone surrogates are refused."""

    def run_validation(self, data: Any = serializers.empty) -> Any:
        if data is not serializers.empty and data is not None:
            _require_type(data, (str,), "a string")
        return super().run_validation(data)


class CodeField(TextField):
    """A code as people type or paste it: letter case, spaces and hyphens are ignored."""

    def to_internal_value(self, data: str) -> str:
        # U+2010 to U+2015 are the dashes that messaging apps substitute for a hyphen.
        return re.sub(r"[\s\-\u2010-\u2015]", "", data).upper()


class BooleanField(serializers.BooleanField):
    def to_internal_value(self, data: Any) -> bool:
        _require_type(data, (bool,), "a boolean")
        return super().to_internal_value(data)


class IntegerField(serializers.IntegerField):
    def to_internal_value(self, data: Any) -> int:
        _require_type(data, (int,), "an integer")
        return super().to_internal_value(data)


class FloatField(serializers.FloatField):
    def to_internal_value(self, data: Any) -> float:
        _require_type(data, (int, float), "a number")
        return super().to_internal_value(data)


class UUIDField(serializers.UUIDField):
    def to_internal_value(self, data: Any) -> UUID:
        _require_type(data, (str,), "a UUID string")
        return super().to_internal_value(data)


class ChoiceField(serializers.ChoiceField):
    def to_internal_value(self, data: Any) -> Any:
        _require_type(data, (str, int), "a string or an integer")
        if data not in self.choices:
            raise serializers.ValidationError(f"Must be one of {list(self.choices)}.")
        return data


class DateField(serializers.DateField):
    def to_internal_value(self, value: Any) -> date:
        _require_type(value, (str,), "a date string")
        parsed_date = super().to_internal_value(value)
        _require_supported_year(parsed_date)
        return parsed_date


class DateTimeField(serializers.DateTimeField):
    """An ISO 8601 time with a UTC offset and at most millisecond precision."""

    def to_internal_value(self, value: Any) -> datetime:
        _require_type(value, (str,), "a time string")
        try:
            parsed_time = datetime.fromisoformat(value)
        except ValueError as error:
            raise serializers.ValidationError("Must be an ISO 8601 time, such as 2026-01-31T19:30:00Z.") from error
        if parsed_time.tzinfo is None:
            raise serializers.ValidationError("Must include a UTC offset, such as Z or -05:00.")
        _require_supported_year(parsed_time)
        # The stored UTC value is checked too, so that a client can always upload what it has downloaded.
        utc_time = parsed_time.astimezone(UTC)
        _require_supported_year(utc_time)
        if utc_time.microsecond % 1000:
            raise serializers.ValidationError("Must have at most millisecond precision.")
        return utc_time

    def to_representation(self, value: datetime) -> str:
        return format_time(value)
