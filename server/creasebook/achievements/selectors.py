from uuid import UUID

from django.db.models import QuerySet

from creasebook.accounts.models import User
from creasebook.achievements.models import Achievement
from creasebook.sharing.selectors import require_read_access


def list_achievements(*, user: User, owner_id: UUID) -> QuerySet[Achievement]:
    require_read_access(user=user, owner_id=owner_id)
    return Achievement.objects.filter(owner_id=owner_id).order_by("earned_at", "badge_key")
