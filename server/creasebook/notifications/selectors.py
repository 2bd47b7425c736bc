from datetime import timedelta

from django.db.models import Q, QuerySet
from django.utils import timezone

from creasebook.accounts.models import User
from creasebook.notifications.models import Alert
from creasebook.sharing.models import ShareLinkStatus

ALERT_LIFETIME = timedelta(days=7)

# The badge is still held, and the recipient is its owner or still an active viewer.
IS_APPLICABLE = Q(is_withdrawn=False) & (Q(share_link=None) | Q(share_link__status=ShareLinkStatus.ACTIVE))


def list_alerts(recipient: User) -> QuerySet[Alert]:
    alerts = recipient.alerts.filter(IS_APPLICABLE, created_at__gt=timezone.now() - ALERT_LIFETIME)
    return alerts.select_related("owner").order_by("-created_at", "id")


def list_obsolete_alerts() -> QuerySet[Alert]:
    """Return the expired alerts that no longer apply. The others prevent a repeated alert when an old game is edited."""
    return Alert.objects.filter(created_at__lte=timezone.now() - ALERT_LIFETIME).exclude(IS_APPLICABLE)
