from datetime import timedelta

import pytest

from creasebook.accounts.tests.factories import UserFactory
from creasebook.accounts.tests.mail import get_wrong_code
from creasebook.accounts.tests.recovery_requests import (
    KNOWN_EMAIL,
    UNKNOWN_EMAIL,
    post_recovery,
    request_recovery_code,
    verify_recovery,
)
from creasebook.common.tests.helpers import get_error, get_sorted_statuses, run_in_parallel


@pytest.fixture(autouse=True)
def user(transactional_db):
    return UserFactory(email=KNOWN_EMAIL)


@pytest.mark.parametrize(("code_age_minutes", "expected_status"), [(14, 200), (15, 410)])
def test_code_expires_after_15_minutes(frozen_clock, code_age_minutes, expected_status):
    code = request_recovery_code()

    frozen_clock.shift(timedelta(minutes=code_age_minutes))

    assert verify_recovery(code).status_code == expected_status


@pytest.mark.parametrize(("failed_attempt_count", "expected_status"), [(4, 200), (5, 410)])
def test_code_allows_five_attempts(failed_attempt_count, expected_status):
    code = request_recovery_code()
    for _ in range(failed_attempt_count):
        verify_recovery(get_wrong_code(code))

    assert verify_recovery(code).status_code == expected_status


@pytest.mark.parametrize("email", [KNOWN_EMAIL, UNKNOWN_EMAIL])
def test_parallel_wrong_codes_stop_at_ten(email):
    responses = run_in_parallel(lambda _: verify_recovery("000000", email=email), range(14))

    assert get_sorted_statuses(responses) == [410] * 10 + [429] * 4


def test_ten_wrong_codes_block_a_correct_one_for_a_day(frozen_clock):
    for _ in range(10):
        verify_recovery("000000")

    response = verify_recovery(request_recovery_code())

    assert (get_error(response), response.headers["Retry-After"]) == ((429, "throttled"), "86400")


@pytest.mark.parametrize("email", [KNOWN_EMAIL, UNKNOWN_EMAIL])
def test_parallel_mail_requests_for_one_recipient_stop_at_five(email):
    responses = run_in_parallel(post_recovery, [email] * 8)

    assert get_sorted_statuses(responses) == [202] * 5 + [429] * 3


def test_throttled_mail_request_keeps_the_last_code_valid():
    codes = [request_recovery_code() for _ in range(5)]
    post_recovery()

    assert verify_recovery(codes[-1]).status_code == 200


def test_21st_mail_request_from_one_ip_is_throttled():
    statuses = [post_recovery(f"parent{index}@example.com").status_code for index in range(21)]

    assert statuses == [202] * 20 + [429]
