from uuid import UUID

from django.db.models import Q, QuerySet
from django.utils import timezone

from creasebook.accounts.models import User
from creasebook.common.errors import NoAccessError
from creasebook.sharing.models import ShareLink, ShareLinkStatus


def get_active_links(owner_id: UUID) -> QuerySet[ShareLink]:
    return ShareLink.objects.filter(owner_id=owner_id, status=ShareLinkStatus.ACTIVE)


def require_read_access(user: User, owner_id: UUID) -> None:
    """Raise NoAccessError unless `user` is the owner `owner_id` or one of that owner's active viewers."""
    if user.id != owner_id and not get_active_links(owner_id).filter(viewer=user).exists():
        raise NoAccessError("The caller is neither the owner nor an active viewer.")


def list_visible_links(user: User) -> QuerySet[ShareLink]:
    """Return every link that `user` owns, and the active links through which `user` views."""
    links = ShareLink.objects.filter(Q(owner=user) | Q(viewer=user, status=ShareLinkStatus.ACTIVE))
    return links.select_related("owner", "viewer").order_by("-created_at", "id")


def count_open_links(owner: User) -> int:
    is_redeemable = Q(status=ShareLinkStatus.PENDING, expires_at__gt=timezone.now())
    return owner.owned_share_links.filter(is_redeemable | Q(status=ShareLinkStatus.ACTIVE)).count()
