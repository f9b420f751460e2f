from datetime import timedelta

from sqlalchemy import delete

from dormer.auth.models import LoginChallenge, LoginSession, LoginThrottle
from dormer.core.background import periodic_task
from dormer.core.clock import get_now
from dormer.core.database import db


@periodic_task(timedelta(hours=1))
def purge_expired_logins() -> None:
    now = get_now()
    db.session.execute(delete(LoginChallenge).where(LoginChallenge.expires_at < now))
    db.session.execute(delete(LoginSession).where(LoginSession.expires_at < now))
    db.session.execute(delete(LoginThrottle).where(LoginThrottle.window_ends_at < now))
