import asyncio
from collections.abc import Collection
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import channel_layers
from django.db import transaction

PUBLISH_TIMEOUT_SECONDS = 1


def get_user_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


def publish_event(*, user_ids: Collection[UUID], event: dict[str, str]) -> None:
    """Send `event` to the open sockets of `user_ids` after commit. A channel layer failure is logged, never raised."""
    channel_layer = channel_layers["default"]

    async def send_to_groups() -> None:
        async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
            for user_id in user_ids:
                await channel_layer.group_send(get_user_group_name(user_id), event)

    # `robust` logs a failure under the callback's __qualname__, which a lambda has and AsyncToSync lacks.
    transaction.on_commit(lambda: async_to_sync(send_to_groups)(), robust=True)
