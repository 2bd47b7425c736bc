from uuid import UUID

from rest_framework.exceptions import AuthenticationFailed

from creasebook.accounts.models import User


def lock_user(user_id: UUID) -> User:
    """Lock the caller's row until the transaction ends, which serializes that account's writes and its deletion."""
    try:
        return User.objects.select_for_update(no_key=True).get(id=user_id)
    except User.DoesNotExist as error:
        raise AuthenticationFailed(f"User {user_id} no longer exists.") from error
