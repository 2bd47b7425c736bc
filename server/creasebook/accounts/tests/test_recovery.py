from datetime import timedelta
from smtplib import SMTPServerDisconnected
from unittest.mock import patch

import pytest
from kombu.exceptions import OperationalError

from creasebook.accounts.models import EmailCode
from creasebook.accounts.tasks import delete_expired_email_codes, send_code_email
from creasebook.accounts.tests.factories import DeviceCredentialFactory, UserFactory, create_client
from creasebook.accounts.tests.mail import get_wrong_code
from creasebook.accounts.tests.recovery_requests import (
    KNOWN_EMAIL,
    NEW_DEVICE_SECRET,
    UNKNOWN_EMAIL,
    post_recovery,
    request_recovery_code,
    verify_recovery,
)
from creasebook.common.tests.helpers import get_error, get_invalid_fields, get_sorted_statuses, run_in_parallel


@pytest.fixture(autouse=True)
def user(transactional_db):
    return UserFactory(email=KNOWN_EMAIL, display_name="Older Sibling")


def test_recovered_phone_signs_in_with_its_secret(api_client, user):
    verify_recovery(request_recovery_code())

    assert api_client.post("/auth/session", {"deviceSecret": NEW_DEVICE_SECRET}).json()["user"]["id"] == str(user.id)


def test_first_phone_stays_signed_in(user):
    first_phone = create_client(user)

    verify_recovery(request_recovery_code())

    assert len(first_phone.get("/me/credentials").json()["results"]) == 2


def test_code_and_address_are_accepted_as_typed():
    code = request_recovery_code()

    assert verify_recovery(f"{code[:3]} {code[3:]}", email="Parent@Example.com ").status_code == 200


def test_retry_after_a_lost_response_adds_no_credential(user):
    code = request_recovery_code()

    assert [verify_recovery(code).status_code for _ in range(2)] == [200, 200]
    assert user.credentials.count() == 1


def test_code_signs_in_only_one_phone():
    code = request_recovery_code()

    responses = run_in_parallel(lambda digit: verify_recovery(code, deviceSecret=digit * 64), "1234")

    assert get_sorted_statuses(responses) == [200, 410, 410, 410]


def test_removed_phone_cannot_reuse_its_code(user):
    code = request_recovery_code()
    verify_recovery(code)
    recovered_credential = user.credentials.get()
    create_client(user).delete(f"/me/credentials/{recovered_credential.id}")

    assert get_error(verify_recovery(code)) == (410, "code_invalid")


def test_new_code_replaces_the_previous_one():
    with patch("secrets.randbelow", side_effect=[111111, 222222]):
        codes = [request_recovery_code(), request_recovery_code()]

    assert [verify_recovery(code).status_code for code in codes] == [410, 200]


def test_secret_of_another_account_is_refused():
    DeviceCredentialFactory(device_secret=NEW_DEVICE_SECRET)

    assert get_error(verify_recovery(request_recovery_code())) == (409, "device_secret_in_use")


def test_user_id_of_another_address_is_refused():
    other_user = UserFactory(email="other@example.com")

    assert get_invalid_fields(verify_recovery(request_recovery_code(), userId=other_user.id)) == ["userId"]


def test_code_is_not_stored_in_plain_text():
    assert request_recovery_code() not in EmailCode.objects.values_list().get()


def test_cleanup_keeps_unexpired_codes(frozen_clock):
    post_recovery(UNKNOWN_EMAIL)
    frozen_clock.shift(timedelta(minutes=15))
    post_recovery(KNOWN_EMAIL)

    delete_expired_email_codes()

    assert EmailCode.objects.get().email == KNOWN_EMAIL


class TestSharedAddress:
    @pytest.fixture(autouse=True)
    def sibling(self, user):
        return UserFactory(email=KNOWN_EMAIL, display_name="Younger Sibling", created_at=user.created_at + timedelta(days=1))

    def test_correct_code_lists_the_accounts(self, user, sibling):
        response = verify_recovery(request_recovery_code())

        assert get_error(response) == (409, "account_choice_required")
        assert response.json()["accounts"] == [
            {"id": str(user.id), "displayName": "Older Sibling", "role": "goaltender"},
            {"id": str(sibling.id), "displayName": "Younger Sibling", "role": "goaltender"},
        ]

    def test_wrong_code_reveals_no_account(self):
        response = verify_recovery(get_wrong_code(request_recovery_code()))

        assert (response.status_code, sorted(response.json())) == (410, ["code", "fields", "message"])

    def test_same_code_then_recovers_the_chosen_account(self, sibling):
        code = request_recovery_code()
        verify_recovery(code)

        assert verify_recovery(code, userId=sibling.id).json()["user"]["displayName"] == "Younger Sibling"


class TestUnknownAddress:
    def test_request_is_accepted_and_sends_no_mail(self, mailoutbox):
        assert post_recovery(UNKNOWN_EMAIL).status_code == 202
        assert mailoutbox == []

    def test_wrong_code_is_answered_as_for_a_known_address(self):
        wrong_code = get_wrong_code(request_recovery_code())
        post_recovery(UNKNOWN_EMAIL)

        assert verify_recovery(wrong_code, email=UNKNOWN_EMAIL).json() == verify_recovery(wrong_code).json()


class TestDelivery:
    @pytest.mark.parametrize("email", [KNOWN_EMAIL, UNKNOWN_EMAIL])
    def test_broker_outage_is_503_for_any_address(self, email):
        with patch.object(send_code_email, "apply_async", side_effect=OperationalError):
            assert get_error(post_recovery(email)) == (503, "service_unavailable")

    def test_failed_delivery_is_retried(self):
        with patch("creasebook.accounts.tasks.send_mail", side_effect=[SMTPServerDisconnected, 1]) as send_mail:
            post_recovery()

        assert send_mail.call_count == 2

    def test_anymail_backend_accepts_the_message(self, settings, mailoutbox):
        settings.EMAIL_BACKEND = "anymail.backends.test.EmailBackend"

        post_recovery()

        assert mailoutbox[0].anymail_status.status == {"sent"}
