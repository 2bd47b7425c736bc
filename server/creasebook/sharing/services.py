from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.db.models import Q
from django.utils.crypto import get_random_string
from rest_framework.exceptions import NotFound

from creasebook.accounts.models import User
from creasebook.accounts.permissions import require_goaltender
from creasebook.accounts.selectors import lock_user
from creasebook.common.clock import get_current_time
from creasebook.common.errors import LimitExceededError, NoAccessError
from creasebook.common.events import publish_event
from creasebook.common.rate_limits import RateLimit, limit_failures
from creasebook.sharing.errors import AlreadyLinkedError, InviteCodeInvalidError, InviteCodeNotFoundError, OwnCodeError
from creasebook.sharing.models import INVITE_CODE_LENGTH, ShareLink, ShareLinkStatus
from creasebook.sharing.selectors import count_open_links, get_active_links

# Omits 0, O, 1, I and L, which readers confuse.
INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
INVITE_LIFETIME = timedelta(days=7)


@transaction.atomic
def create_invite(*, owner: User, relation: str) -> ShareLink:
    require_goaltender(owner)
    lock_user(owner.id)
    if count_open_links(owner) >= settings.MAX_SHARE_LINKS_PER_ACCOUNT:
        raise LimitExceededError(f"An account has at most {settings.MAX_SHARE_LINKS_PER_ACCOUNT} pending or active links.")

    link_fields = {"owner": owner, "relation": relation, "expires_at": get_current_time() + INVITE_LIFETIME}
    while True:
        code = get_random_string(INVITE_CODE_LENGTH, INVITE_CODE_ALPHABET)
        link, is_created = ShareLink.objects.get_or_create(code=code, defaults=link_fields)
        if is_created:
            return link


def redeem_invite(*, viewer: User, code: str, client_ip: str) -> ShareLink:
    limits = [RateLimit("failed_redemptions_per_account", str(viewer.id)), RateLimit("failed_redemptions_per_ip", client_ip)]
    with limit_failures(limits, InviteCodeNotFoundError, InviteCodeInvalidError):
        lock_user(viewer.id)
        link = ShareLink.objects.select_related("owner").select_for_update(of=["self"]).filter(code=code).first()
        if link is None:
            raise InviteCodeNotFoundError
        is_repeated_request = link.status == ShareLinkStatus.ACTIVE and link.viewer_id == viewer.id
        if not is_repeated_request:
            _activate_link(link, viewer)
        return link


@transaction.atomic
def revoke_link(*, user: User, link_id: UUID) -> None:
    """End a link as its owner or as its viewer. Repeating the call changes nothing."""
    link = ShareLink.objects.select_for_update().filter(id=link_id).first()
    if link is None:
        raise NotFound(f"Share link {link_id} does not exist.")
    if user.id not in (link.owner_id, link.viewer_id):
        raise NoAccessError(f"The caller is neither the owner nor the viewer of share link {link_id}.")
    if link.status != ShareLinkStatus.REVOKED:
        link.status = ShareLinkStatus.REVOKED
        link.save(update_fields=["status"])
        _notify_link_changed(link)


def delete_share_links(user: User) -> None:
    """Delete the links of `user` in either role, and notify the other party of each active one."""
    links = ShareLink.objects.filter(Q(owner=user) | Q(viewer=user))
    # Ordered by id, so that two linked accounts that are deleted in parallel cannot deadlock.
    for link in links.order_by("id").select_for_update():
        if link.status == ShareLinkStatus.ACTIVE:
            _notify_link_changed(link)
    links.delete()


def notify_owner_data_changed(owner_id: UUID) -> None:
    """After commit, notify the phones of `owner_id` and of the viewers who are active at the time of this call."""
    _publish_change(owner_id=owner_id, viewer_ids=get_active_links(owner_id).values_list("viewer_id", flat=True))


def _activate_link(link: ShareLink, viewer: User) -> None:
    if link.owner_id == viewer.id:
        raise OwnCodeError
    if link.status != ShareLinkStatus.PENDING or link.expires_at <= get_current_time():
        raise InviteCodeInvalidError
    if get_active_links(link.owner_id).filter(viewer=viewer).exists():
        raise AlreadyLinkedError
    link.viewer = viewer
    link.status = ShareLinkStatus.ACTIVE
    link.save(update_fields=["viewer", "status"])
    _notify_link_changed(link)


def _notify_link_changed(link: ShareLink) -> None:
    _publish_change(owner_id=link.owner_id, viewer_ids=[link.viewer_id] if link.viewer_id else [])


def _publish_change(*, owner_id: UUID, viewer_ids: Iterable[UUID]) -> None:
    publish_event(user_ids=[*viewer_ids, owner_id], event={"type": "owner_data_changed", "ownerId": str(owner_id)})
