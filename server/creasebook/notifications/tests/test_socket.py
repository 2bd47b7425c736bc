from datetime import timedelta

import pytest
from channels.db import database_sync_to_async
from channels.layers import get_channel_layer
from channels.testing import WebsocketCommunicator

from config.asgi import application
from creasebook.accounts.authentication import create_access_token
from creasebook.accounts.tests.factories import DeviceCredentialFactory, create_client
from creasebook.games.tests.payloads import build_season, upload_records
from creasebook.notifications import consumers
from creasebook.sharing.tests.factories import ActiveShareLinkFactory, ShareLinkFactory

TIMEOUT_SECONDS = 20
UNAUTHENTICATED_CLOSE = {"type": "websocket.close", "code": 4401}

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def link(goaltender, viewer):
    return ActiveShareLinkFactory(owner=goaltender, viewer=viewer)


@pytest.fixture
def second_link(viewer):
    return ActiveShareLinkFactory(viewer=viewer)


@pytest.fixture
def viewer_credential(viewer):
    return DeviceCredentialFactory(user=viewer)


@pytest.fixture
def goaltender_credential(goaltender):
    return DeviceCredentialFactory(user=goaltender)


@pytest.fixture
async def socket():
    communicator = WebsocketCommunicator(application, "/ws")
    yield communicator
    await communicator.disconnect(timeout=TIMEOUT_SECONDS)


@pytest.fixture
async def viewer_socket(socket, viewer_credential):
    return await authenticate_socket(socket, create_access_token(viewer_credential))


@pytest.fixture
async def goaltender_socket(socket, goaltender_credential):
    return await authenticate_socket(socket, create_access_token(goaltender_credential))


async def authenticate_socket(socket, access_token):
    await socket.connect(TIMEOUT_SECONDS)
    await socket.send_json_to({"type": "authenticate", "accessToken": access_token})
    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "authenticated"}
    return socket


@database_sync_to_async
def upload_season(owner):
    upload_records(create_client(owner), seasons=[build_season()])


def build_notification(owner):
    return {"type": "owner_data_changed", "ownerId": str(owner.id)}


class TestNotifications:
    async def test_viewer_is_notified_of_an_upload(self, viewer_socket, link):
        await upload_season(link.owner)

        assert await viewer_socket.receive_json_from(TIMEOUT_SECONDS) == build_notification(link.owner)

    async def test_second_phone_of_the_owner_is_notified_of_an_upload(self, goaltender_socket, goaltender):
        await upload_season(goaltender)

        assert await goaltender_socket.receive_json_from(TIMEOUT_SECONDS) == build_notification(goaltender)

    async def test_owner_is_notified_of_a_redemption(self, goaltender_socket, goaltender, viewer_client):
        invite = await database_sync_to_async(ShareLinkFactory)(owner=goaltender)

        await database_sync_to_async(viewer_client.post)("/shares/redeem", {"code": invite.code})

        assert await goaltender_socket.receive_json_from(TIMEOUT_SECONDS) == build_notification(goaltender)

    async def test_viewer_is_notified_when_the_owner_deletes_the_account(self, viewer_socket, link, goaltender_client):
        await database_sync_to_async(goaltender_client.delete)("/me")

        assert await viewer_socket.receive_json_from(TIMEOUT_SECONDS) == build_notification(link.owner)


class TestAbsentNotifications:
    """Messages arrive in order, so the notification for second_link proves that no other one preceded it."""

    async def test_stranger_is_not_notified(self, viewer_socket, goaltender, second_link):
        await upload_season(goaltender)
        await upload_season(second_link.owner)

        assert await viewer_socket.receive_json_from(TIMEOUT_SECONDS) == build_notification(second_link.owner)

    async def test_sync_that_changes_nothing_notifies_nobody(self, viewer_socket, link, second_link, goaltender_client):
        await database_sync_to_async(upload_records)(goaltender_client)
        await upload_season(second_link.owner)

        assert await viewer_socket.receive_json_from(TIMEOUT_SECONDS) == build_notification(second_link.owner)

    async def test_revoked_viewer_gets_one_last_notification(self, viewer_socket, link, second_link, goaltender_client):
        await database_sync_to_async(goaltender_client.delete)(f"/shares/{link.id}")
        assert await viewer_socket.receive_json_from(TIMEOUT_SECONDS) == build_notification(link.owner)

        await upload_season(link.owner)
        await upload_season(second_link.owner)

        assert await viewer_socket.receive_json_from(TIMEOUT_SECONDS) == build_notification(second_link.owner)


class TestClosing:
    @pytest.mark.parametrize(
        "message",
        [
            {"text_data": '{"type": "authenticate", "accessToken": "a.b.c"}'},
            {"text_data": '{"type": "authenticate", "accessToken": null}'},
            {"text_data": '{"type": "authenticate", "accessToken": ""}'},
            {"text_data": "[]"},
            {"text_data": "{"},
            {"bytes_data": b"\x00"},
        ],
        ids=str,
    )
    async def test_invalid_first_message_closes_the_socket(self, socket, message):
        await socket.connect(TIMEOUT_SECONDS)

        await socket.send_to(**message)

        assert await socket.receive_output(TIMEOUT_SECONDS) == UNAUTHENTICATED_CLOSE

    async def test_socket_that_never_authenticates_is_closed(self, socket, monkeypatch):
        monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

        await socket.connect(TIMEOUT_SECONDS)

        assert await socket.receive_output(TIMEOUT_SECONDS) == UNAUTHENTICATED_CLOSE

    async def test_socket_closes_when_its_token_expires(self, socket, viewer_credential, frozen_clock):
        access_token = create_access_token(viewer_credential)
        frozen_clock.shift(timedelta(hours=1, milliseconds=-1))

        await authenticate_socket(socket, access_token)

        assert await socket.receive_output(TIMEOUT_SECONDS) == UNAUTHENTICATED_CLOSE

    async def test_socket_closes_when_its_phone_is_removed(self, viewer_socket, viewer_credential, viewer_client):
        await database_sync_to_async(viewer_client.delete)(f"/me/credentials/{viewer_credential.id}")

        assert await viewer_socket.receive_output(TIMEOUT_SECONDS) == UNAUTHENTICATED_CLOSE

    async def test_socket_stays_open_when_another_phone_is_removed(self, viewer_socket, link, viewer_client):
        other_credential = await database_sync_to_async(DeviceCredentialFactory)(user=link.viewer)

        await database_sync_to_async(viewer_client.delete)(f"/me/credentials/{other_credential.id}")
        await upload_season(link.owner)

        assert await viewer_socket.receive_json_from(TIMEOUT_SECONDS) == build_notification(link.owner)

    async def test_closed_socket_leaves_its_group(self, viewer_socket):
        await viewer_socket.disconnect(timeout=TIMEOUT_SECONDS)

        assert get_channel_layer().groups == {}

    async def test_other_path_is_refused(self, socket):
        socket.scope["path"] = "/other"

        is_connected, _close_code = await socket.connect(TIMEOUT_SECONDS)

        assert not is_connected
