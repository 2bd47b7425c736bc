import asyncio
from collections.abc import Collection
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import channel_layers
from django.db import transaction

PUBLISH_TIMEOUT_SECONDS = 1


def get_user_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


def publish_event(*, user_ids: Collection[UUID], event: dict[str, Any]) -> None:
    """Send `event` to the open sockets of `user_ids` after commit. A channel layer failure is logged, never raised."""
    transaction.on_commit(lambda: async_to_sync(_send_to_groups)(user_ids, event), robust=True)


async def _send_to_groups(user_ids: Collection[UUID], event: dict[str, Any]) -> None:
    async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
        for user_id in user_ids:
            await channel_layers["default"].group_send(get_user_group_name(user_id), event)
