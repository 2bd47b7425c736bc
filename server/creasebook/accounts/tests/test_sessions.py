import secrets
from datetime import timedelta

import pytest
from rest_framework.test import APIClient

from creasebook.accounts.models import DeviceCredential, User
from creasebook.accounts.tests.factories import DeviceCredentialFactory
from creasebook.common.tests.helpers import get_error, get_invalid_fields, get_sorted_statuses, run_in_parallel

DEVICE_SECRET = "00" * 32
PROFILE = {"displayName": "Demo Goalie", "role": "goaltender"}

pytestmark = pytest.mark.django_db


def post_session(device_secret=DEVICE_SECRET, **body):
    return APIClient().post("/auth/session", {"deviceSecret": device_secret, **body})


def get_profile(authorization):
    return APIClient().get("/me", headers={"Authorization": authorization})


def test_unknown_secret_with_a_profile_creates_an_account():
    response = post_session(profile=PROFILE)

    assert response.status_code == 201
    assert get_profile(f"Bearer {response.json()['accessToken']}").json()["displayName"] == "Demo Goalie"


@pytest.mark.parametrize(("role", "expected_preferences"), [("goaltender", (3, True)), ("viewer", (0, False))])
def test_notification_defaults_follow_the_role(role, expected_preferences):
    user = post_session(profile={**PROFILE, "role": role}).json()["user"]

    assert (user["reminderLeadHours"], user["achievementAlerts"]) == expected_preferences


def test_unknown_secret_without_a_profile_creates_nothing():
    assert get_error(post_session()) == (401, "unknown_device")
    assert not User.objects.exists()


def test_known_secret_returns_its_account_and_ignores_the_profile():
    created_user = post_session(profile=PROFILE).json()["user"]

    response = post_session(profile={"displayName": "Demo Parent", "role": "viewer"})

    assert (response.status_code, response.json()["user"]) == (200, created_user)


@pytest.mark.django_db(transaction=True)
def test_parallel_requests_with_one_secret_create_one_account():
    responses = run_in_parallel(lambda _: post_session(profile=PROFILE), range(4))

    assert get_sorted_statuses(responses) == [200, 200, 200, 201]
    assert User.objects.count() == 1


def test_secret_is_stored_as_its_sha256_hash():
    post_session(profile=PROFILE)

    assert DeviceCredential.objects.get().secret_hash == "66687aadf862bd776c8fc18b8e9f8e20089714856ee233b3902a591d0d5f2925"


@pytest.mark.parametrize("device_secret", ["ab" * 31, "zz" * 32, 7, None])
def test_malformed_secret_is_refused(device_secret):
    assert get_invalid_fields(post_session(device_secret, profile=PROFILE)) == ["deviceSecret"]


def test_invalid_profile_names_its_fields():
    response = post_session(profile={"displayName": " ", "role": "coach"})

    assert get_invalid_fields(response) == ["profile.displayName", "profile.role"]


def test_61st_new_account_from_one_ip_is_throttled():
    statuses = [post_session(secrets.token_hex(32), profile=PROFILE).status_code for _ in range(61)]

    assert statuses == [201] * 60 + [429]


def test_account_limit_does_not_block_a_known_secret(settings):
    settings.RATE_LIMITS = {"accounts_per_ip": (1, timedelta(hours=1))}
    post_session(profile=PROFILE)

    assert post_session(profile=PROFILE).status_code == 200


@pytest.mark.parametrize(("token_age_minutes", "expected_status"), [(59, 200), (61, 401)])
def test_access_token_lasts_one_hour(frozen_clock, token_age_minutes, expected_status):
    access_token = post_session(profile=PROFILE).json()["accessToken"]

    frozen_clock.shift(timedelta(minutes=token_age_minutes))

    assert get_profile(f"Bearer {access_token}").status_code == expected_status


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer a.b.c", "Bearer a b", "Bearer é", "Basic YTpi"])
def test_invalid_authorization_is_401(authorization):
    assert get_error(get_profile(authorization)) == (401, "not_authenticated")


def test_renewal_ignores_an_invalid_bearer_token(api_client):
    DeviceCredentialFactory(device_secret=DEVICE_SECRET)

    response = api_client.post("/auth/session", {"deviceSecret": DEVICE_SECRET}, headers={"Authorization": "Bearer expired"})

    assert response.status_code == 200


def test_renewal_records_when_the_phone_was_last_used(frozen_clock):
    post_session(profile=PROFILE)
    frozen_clock.shift(timedelta(days=2))

    post_session()

    credential = DeviceCredential.objects.get()
    assert credential.last_used_at - credential.created_at == timedelta(days=2)
