from dormer.auth.passwords import hash_password
from dormer.core.errors import InvalidFieldsError
from dormer.users.models import User

MIN_PASSWORD_LENGTH = 12


def require_strong_password(user: User, password: str) -> None:
    if len(password) < MIN_PASSWORD_LENGTH:
        raise InvalidFieldsError({"password": f"Use at least {MIN_PASSWORD_LENGTH} characters."})


def set_password(user: User, password: str) -> None:
    require_strong_password(user, password)
    user.password_hash = hash_password(password)
