from uuid import UUID

from django.db.models import QuerySet

from creasebook.accounts.models import User
from creasebook.common.errors import NoAccessError
from creasebook.sharing.models import ShareLink, ShareLinkStatus


def get_active_links(owner_id: UUID) -> QuerySet[ShareLink]:
    return ShareLink.objects.filter(owner_id=owner_id, status=ShareLinkStatus.ACTIVE)


def require_read_access(user: User, owner_id: UUID) -> None:
    """Raise NoAccessError unless `user` is the owner `owner_id` or one of that owner's active viewers."""
    if user.id != owner_id and not get_active_links(owner_id).filter(viewer=user).exists():
        raise NoAccessError("The caller is neither the owner nor an active viewer.")
