from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.generics import ListAPIView

from creasebook.accounts.authentication import get_request_user
from creasebook.achievements.models import Achievement
from creasebook.achievements.selectors import list_achievements
from creasebook.achievements.serializers import AchievementSerializer
from creasebook.common.serializers import validate_query
from creasebook.sharing.serializers import OwnerQuerySerializer


@extend_schema(parameters=[OwnerQuerySerializer])
class AchievementListView(ListAPIView[Achievement]):
    serializer_class = AchievementSerializer

    def get_queryset(self) -> QuerySet[Achievement]:
        return list_achievements(user=get_request_user(self.request), **validate_query(self.request, OwnerQuerySerializer))
