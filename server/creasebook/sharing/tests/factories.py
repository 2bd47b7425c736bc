from datetime import timedelta

import factory
from django.utils import timezone

from creasebook.accounts.tests.factories import UserFactory, ViewerFactory
from creasebook.sharing.models import Relation, ShareLink, ShareLinkStatus


class ShareLinkFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = ShareLink

    owner = factory.SubFactory(UserFactory)
    relation = Relation.PARENT
    code = factory.Sequence(lambda index: f"T{index:05}")
    expires_at = factory.LazyFunction(lambda: timezone.now() + timedelta(days=7))


class ActiveShareLinkFactory(ShareLinkFactory):
    viewer = factory.SubFactory(ViewerFactory)
    status = ShareLinkStatus.ACTIVE
