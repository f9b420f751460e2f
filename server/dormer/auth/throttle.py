"""Limits sign-in attempts per email address."""

from datetime import timedelta

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert

from dormer.auth.models import LoginThrottle
from dormer.core.clock import get_now
from dormer.core.database import commit_session, db
from dormer.core.errors import ApiError

MAX_ATTEMPT_COUNT = 10
ATTEMPT_WINDOW = timedelta(minutes=15)


def count_sign_in_attempt(email: str) -> None:
    """Count and commit the attempt before it is checked, so that parallel guesses all count."""
    now = get_now()
    is_window_open = LoginThrottle.window_ends_at > now
    attempt_count = db.session.scalars(
        insert(LoginThrottle)
        .values(email=email, attempt_count=1, window_ends_at=now + ATTEMPT_WINDOW)
        .on_conflict_do_update(
            index_elements=[LoginThrottle.email],
            set_={
                "attempt_count": case((is_window_open, LoginThrottle.attempt_count + 1), else_=1),
                "window_ends_at": case(
                    (is_window_open, LoginThrottle.window_ends_at), else_=now + ATTEMPT_WINDOW
                ),
            },
        )
        .returning(LoginThrottle.attempt_count)
    ).one()
    commit_session()
    if attempt_count > MAX_ATTEMPT_COUNT:
        raise ApiError(429, "too_many_attempts", f"attempt_count={attempt_count} exceeds {MAX_ATTEMPT_COUNT}")


def reset_sign_in_attempts(email: str) -> None:
    db.session.execute(delete(LoginThrottle).filter_by(email=email))
