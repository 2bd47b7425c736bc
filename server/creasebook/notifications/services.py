from collections.abc import Collection, Mapping
from uuid import UUID

from django.db import transaction

from creasebook.accounts.models import DeviceCredential, User
from creasebook.accounts.selectors import lock_credential_user
from creasebook.common.clock import get_current_time
from creasebook.notifications.models import Alert, DeviceToken
from creasebook.sharing.selectors import get_active_links


def create_badge_alerts(*, owner: User, game_ids_by_badge_key: Mapping[str, UUID]) -> None:
    """Alert `owner` and the active viewers, if opted in, to newly earned badges. An existing alert is not repeated."""
    if not game_ids_by_badge_key:
        return
    # The row locks keep a viewer's account deletion from removing a link before this transaction commits.
    links = get_active_links(owner.id).filter(viewer__achievement_alerts=True).select_for_update(of=["self"], no_key=True)
    link_ids_by_recipient_id: dict[UUID, UUID | None] = dict(links.values_list("viewer_id", "id"))
    if owner.achievement_alerts:
        link_ids_by_recipient_id[owner.id] = None
    alerts = [
        Alert(recipient_id=recipient_id, owner=owner, share_link_id=link_id, badge_key=badge_key, game_id=game_id)
        for recipient_id, link_id in link_ids_by_recipient_id.items()
        for badge_key, game_id in game_ids_by_badge_key.items()
    ]
    Alert.objects.bulk_create(
        alerts, update_conflicts=True, unique_fields=["recipient", "owner", "badge_key", "game_id"], update_fields=["is_withdrawn"]
    )


def withdraw_badge_alerts(*, owner: User, badge_keys: Collection[str]) -> None:
    Alert.objects.filter(owner=owner, badge_key__in=badge_keys).update(is_withdrawn=True)


@transaction.atomic
def register_device_token(*, credential: DeviceCredential, token: str, platform: str) -> None:
    """Store `token` as the push token of the phone that holds `credential`, replacing that phone's earlier token."""
    user = lock_credential_user(credential)
    DeviceToken.objects.update_or_create(
        user=user, credential=credential, defaults={"token": token, "platform": platform, "updated_at": get_current_time()}
    )
