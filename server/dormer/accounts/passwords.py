from dormer.auth.passwords import hash_password
from dormer.core.errors import InvalidFieldsError
from dormer.users.models import User

MIN_PASSWORD_LENGTH = 12
# On zxcvbn's scale of 0 to 4, this means at least 10^8 guesses.
MIN_STRENGTH_SCORE = 3
# zxcvbn refuses longer input, because its time grows steeply with length.
MAX_SCORED_LENGTH = 72


def require_strong_password(user: User, password: str) -> None:
    # Imported on use: its word lists would take 11 MB in every process.
    from zxcvbn import zxcvbn

    if len(password) < MIN_PASSWORD_LENGTH:
        raise InvalidFieldsError({"password": f"Use at least {MIN_PASSWORD_LENGTH} characters."})
    known_words = ["dormer", user.email, *user.name.split(), *user.brokerage.name.split()]
    if zxcvbn(password[:MAX_SCORED_LENGTH], known_words)["score"] < MIN_STRENGTH_SCORE:
        raise InvalidFieldsError({"password": "That’s too easy to guess. Try a few unrelated words."})


def set_password(user: User, password: str) -> None:
    require_strong_password(user, password)
    user.password_hash = hash_password(password)
