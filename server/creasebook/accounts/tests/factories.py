import secrets

import factory
from rest_framework.test import APIClient

from creasebook.accounts.authentication import create_access_token
from creasebook.accounts.models import DeviceCredential, Role, User
from creasebook.accounts.services.sessions import hash_device_secret


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    display_name = factory.Sequence(lambda index: f"Goaltender {index}")
    role = Role.GOALTENDER
    reminder_lead_hours = 3
    achievement_alerts = True


class ViewerFactory(UserFactory):
    display_name = factory.Sequence(lambda index: f"Viewer {index}")
    role = Role.VIEWER
    reminder_lead_hours = 0
    achievement_alerts = False


class DeviceCredentialFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = DeviceCredential

    class Params:
        device_secret = factory.LazyFunction(lambda: secrets.token_hex(32))

    user = factory.SubFactory(UserFactory)
    secret_hash = factory.LazyAttribute(lambda credential: hash_device_secret(credential.device_secret))


def create_credential_client(credential):
    return APIClient(headers={"Authorization": f"Bearer {create_access_token(credential)}"})


def create_client(user):
    """Return a client that is signed in as `user` through a new device credential."""
    return create_credential_client(DeviceCredentialFactory(user=user))
