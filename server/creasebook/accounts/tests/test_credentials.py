import pytest

from creasebook.accounts.tests.factories import DeviceCredentialFactory, create_credential_client
from creasebook.common.tests.helpers import get_error, get_sorted_statuses, run_in_parallel

DEVICE_SECRET = "ab" * 32


@pytest.fixture
def credential(db):
    return DeviceCredentialFactory(user__email="parent@example.com", device_secret=DEVICE_SECRET, device_name="iPhone")


@pytest.fixture
def other_credential(credential):
    return DeviceCredentialFactory(user=credential.user)


def remove_phone(*, caller, target):
    return create_credential_client(caller).delete(f"/me/credentials/{target.id}")


def is_signed_in(credential):
    return create_credential_client(credential).get("/me").status_code == 200


def test_list_marks_the_current_phone(credential, other_credential):
    phones = create_credential_client(credential).get("/me/credentials").json()["results"]

    assert {phone["id"]: (phone["deviceName"], phone["isCurrent"]) for phone in phones} == {
        str(credential.id): ("iPhone", True),
        str(other_credential.id): (None, False),
    }


def test_removed_phone_loses_access_at_once(credential, other_credential):
    assert remove_phone(caller=credential, target=other_credential).status_code == 204
    assert not is_signed_in(other_credential)


def test_current_phone_cannot_remove_itself(credential):
    assert get_error(remove_phone(caller=credential, target=credential)) == (409, "current_credential")


@pytest.mark.django_db(transaction=True)
def test_two_phones_removing_each_other_leave_one(credential, other_credential):
    requests = [{"caller": credential, "target": other_credential}, {"caller": other_credential, "target": credential}]

    responses = run_in_parallel(lambda request: remove_phone(**request), requests)

    assert get_sorted_statuses(responses) == [204, 401]


def test_sign_out_invalidates_the_device_secret(api_client, credential):
    create_credential_client(credential).delete("/auth/session")

    assert get_error(api_client.post("/auth/session", {"deviceSecret": DEVICE_SECRET})) == (401, "unknown_device")


def test_sign_out_affects_only_this_phone(credential, other_credential):
    create_credential_client(credential).delete("/auth/session")

    assert (is_signed_in(credential), is_signed_in(other_credential)) == (False, True)


def test_sign_out_without_a_recovery_email_keeps_the_credential(goaltender_client):
    assert get_error(goaltender_client.delete("/auth/session")) == (409, "recovery_email_required")
    assert goaltender_client.get("/me").status_code == 200
