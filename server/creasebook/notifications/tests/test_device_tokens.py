from creasebook.accounts.tests.factories import UserFactory, create_client
from creasebook.common.tests.helpers import get_invalid_fields
from creasebook.notifications.models import DeviceToken


def register_token(client, token):
    assert client.post("/devices", {"token": token, "platform": "ios"}).status_code == 204


def get_stored_tokens():
    return sorted(DeviceToken.objects.values_list("token", flat=True))


def test_repeated_registration_stores_one_token(goaltender_client):
    register_token(goaltender_client, "first")
    register_token(goaltender_client, "first")

    assert get_stored_tokens() == ["first"]


def test_new_token_replaces_only_that_of_the_same_phone(goaltender, goaltender_client):
    register_token(create_client(goaltender), "other phone")
    register_token(goaltender_client, "first")

    register_token(goaltender_client, "second")

    assert get_stored_tokens() == ["other phone", "second"]


def test_two_profiles_on_one_phone_each_keep_the_token(goaltender_client, viewer_client):
    register_token(goaltender_client, "shared")
    register_token(viewer_client, "shared")

    assert get_stored_tokens() == ["shared", "shared"]


def test_sign_out_removes_the_token(db):
    client = create_client(UserFactory(email="parent@example.com"))
    register_token(client, "first")

    client.delete("/auth/session")

    assert get_stored_tokens() == []


def test_invalid_registration_names_its_fields(goaltender_client):
    assert get_invalid_fields(goaltender_client.post("/devices", {"token": "x" * 513})) == ["platform", "token"]
