from collections.abc import Collection
from uuid import UUID

from creasebook.common.events import publish_event
from creasebook.sharing.selectors import get_active_links


def notify_owner_data_changed(owner_id: UUID) -> None:
    """After commit, notify the phones of `owner_id` and of the viewers who are active at the time of this call."""
    viewer_ids = get_active_links(owner_id).values_list("viewer_id", flat=True)
    _publish_change(owner_id=owner_id, viewer_ids=viewer_ids)


def _publish_change(*, owner_id: UUID, viewer_ids: Collection[UUID]) -> None:
    publish_event(user_ids=[*viewer_ids, owner_id], event={"type": "owner_data_changed", "ownerId": str(owner_id)})
