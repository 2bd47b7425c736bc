from django.db import transaction

from creasebook.accounts.models import User
from creasebook.accounts.selectors import list_credentials, lock_user
from creasebook.accounts.services.recovery import delete_recovery_codes
from creasebook.accounts.services.sessions import delete_credential
from creasebook.exports.services import delete_owner_exports
from creasebook.sharing.services import delete_share_links


@transaction.atomic
def delete_account(user: User) -> None:
    """Delete `user` and everything that it owns. Rows that need no further action are removed by cascade."""
    user = lock_user(user.id)
    delete_share_links(user)
    delete_recovery_codes(user)
    delete_owner_exports(user)
    for credential in list_credentials(user):
        delete_credential(credential)
    user.delete()
