from datetime import UTC, datetime

import pytest
from rest_framework.exceptions import ValidationError

from creasebook.common import fields


@pytest.mark.parametrize("text", ["Élan d'Québec", "<b>A</b>", "=1+1", "🥅" * 40])
def test_text_is_kept_as_typed(text):
    assert fields.TextField(max_length=40).run_validation(text) == text


def test_text_is_trimmed_before_its_length_is_counted():
    assert fields.TextField(max_length=3).run_validation("  Sam\n") == "Sam"


@pytest.mark.parametrize("value", ["", "   ", "🥅" * 41, "a\x00b", pytest.param("a\ud83e", id="lone-surrogate"), 7, True, [], None])
def test_invalid_text_is_refused(value):
    with pytest.raises(ValidationError):
        fields.TextField(max_length=40).run_validation(value)


@pytest.mark.parametrize("code", ["k7m-2qx", " K7M 2QX\n", "K7M\N{EN DASH}2QX", "K7M\N{NO-BREAK SPACE}2QX"])
def test_code_ignores_letter_case_spaces_and_hyphens(code):
    assert fields.CodeField().run_validation(code) == "K7M2QX"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        (fields.BooleanField(), "true"),
        (fields.BooleanField(), 1),
        (fields.IntegerField(), "15"),
        (fields.IntegerField(), 15.5),
        (fields.IntegerField(), True),
        (fields.FloatField(), "NaN"),
        (fields.FloatField(), True),
        (fields.UUIDField(), 7),
        (fields.ChoiceField([0, 1]), "1"),
        (fields.ChoiceField([0, 1]), True),
        (fields.ChoiceField(["1", "OT"]), 1),
        (fields.ChoiceField(["1", "OT"]), ["1"]),
        (fields.DateField(), 20260110),
        (fields.DateTimeField(), 1768035600),
    ],
)
def test_value_of_another_json_type_is_refused(field, value):
    with pytest.raises(ValidationError):
        field.run_validation(value)


@pytest.mark.parametrize("value", [float("inf"), pytest.param(10**400, id="10**400")])
def test_number_beyond_the_float_range_is_refused(value):
    with pytest.raises(ValidationError):
        fields.FloatField().run_validation(value)


def test_time_is_converted_to_utc():
    parsed_time = fields.DateTimeField().run_validation("2026-04-30T19:30:00.120-07:00")

    assert parsed_time.isoformat() == "2026-05-01T02:30:00.120000+00:00"


def test_time_is_formatted_with_milliseconds():
    assert fields.DateTimeField().to_representation(datetime(2026, 1, 10, 9, tzinfo=UTC)) == "2026-01-10T09:00:00.000Z"


@pytest.mark.parametrize(
    ("value", "expected_reason"),
    [
        ("tomorrow", "ISO 8601"),
        ("2026-01-10T09:00:00", "UTC offset"),
        ("2026-01-10T09:00:00.123456Z", "millisecond"),
        ("2026-01-10T09:00:00+01:00:00.000001", "millisecond"),
        ("1969-12-31T23:59:59Z", "year"),
        ("2200-12-31T23:00:00-05:00", "year"),
        ("9999-12-31T23:59:59-23:00", "year"),
    ],
)
def test_invalid_time_is_refused_with_its_reason(value, expected_reason):
    with pytest.raises(ValidationError, match=expected_reason):
        fields.DateTimeField().run_validation(value)


@pytest.mark.parametrize("value", ["1969-12-31", "2201-01-01", "2026-02-30"])
def test_invalid_date_is_refused(value):
    with pytest.raises(ValidationError):
        fields.DateField().run_validation(value)
