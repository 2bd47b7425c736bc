from creasebook.accounts.models import Role, User
from creasebook.common.errors import NoAccessError


def require_goaltender(user: User) -> None:
    if user.role != Role.GOALTENDER:
        raise NoAccessError(f"This operation requires the role 'goaltender'; the caller's role is '{user.role}'.")
