import asyncio
import time
from contextlib import suppress
from typing import Any

import orjson
from channels.db import database_sync_to_async
from channels.exceptions import DenyConnection
from channels.generic.websocket import AsyncWebsocketConsumer
from rest_framework.exceptions import AuthenticationFailed

from creasebook.accounts.authentication import authenticate_access_token
from creasebook.accounts.models import DeviceCredential
from creasebook.common.events import get_user_group_name

SOCKET_PATH = "/ws"
AUTHENTICATION_TIMEOUT_SECONDS = 10
NOT_AUTHENTICATED_CLOSE_CODE = 4401


class ChangeNotificationConsumer(AsyncWebsocketConsumer):
    """Tells a signed-in phone whose data has changed. The phone then reads that data over HTTP, where access is checked."""

    credential: DeviceCredential | None = None
    expiry_task: asyncio.Task[None] | None = None
    is_closing = False

    async def __call__(self, *args: Any, **kwargs: Any) -> None:
        # Channels skips `disconnect` when a handler raises, as one does during a database outage.
        try:
            await super().__call__(*args, **kwargs)
        finally:
            self._cancel_expiry()
            if self.credential:
                await self.channel_layer.group_discard(get_user_group_name(self.credential.user_id), self.channel_name)

    async def connect(self) -> None:
        if self.scope["path"] != SOCKET_PATH:
            raise DenyConnection
        await self.accept()
        self._schedule_expiry(AUTHENTICATION_TIMEOUT_SECONDS)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.credential or self.is_closing:
            return
        try:
            credential, token = await database_sync_to_async(authenticate_access_token)(_parse_access_token(text_data or ""))
        except AuthenticationFailed:
            await self._close_as_unauthenticated()
            return
        self.credential = credential
        await self.channel_layer.group_add(get_user_group_name(credential.user_id), self.channel_name)
        self._schedule_expiry(token["exp"] - time.time())
        await self._send_message({"type": "authenticated"})

    # Channels dispatches each event to the method that its `type` names.

    async def owner_data_changed(self, event: dict[str, str]) -> None:
        await self._send_message(event)

    async def credential_deleted(self, event: dict[str, str]) -> None:
        if self.credential and event["credentialId"] == str(self.credential.id):
            await self._close_as_unauthenticated()

    async def _send_message(self, message: dict[str, str]) -> None:
        if not self.is_closing:
            await self.send(orjson.dumps(message).decode())

    async def _close_as_unauthenticated(self) -> None:
        if not self.is_closing:
            self.is_closing = True
            await self.close(NOT_AUTHENTICATED_CLOSE_CODE)

    def _schedule_expiry(self, delay_seconds: float) -> None:
        async def close_after_delay() -> None:
            await asyncio.sleep(delay_seconds)
            await self._close_as_unauthenticated()

        self._cancel_expiry()
        self.expiry_task = asyncio.create_task(close_after_delay())

    def _cancel_expiry(self) -> None:
        if self.expiry_task:
            self.expiry_task.cancel()


def _parse_access_token(message: str) -> str:
    with suppress(orjson.JSONDecodeError):
        match orjson.loads(message):
            case {"type": "authenticate", "accessToken": str(access_token)}:
                return access_token
    raise AuthenticationFailed("The first message must have the type 'authenticate' and an accessToken.")
