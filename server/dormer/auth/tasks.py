from datetime import timedelta

from sqlalchemy import delete

from dormer.auth.models import LoginChallenge, LoginSession, LoginThrottle, PasskeyChallenge
from dormer.core.background import periodic_task
from dormer.core.clock import get_now
from dormer.core.database import db
from dormer.core.realtime import end_login_sockets


@periodic_task(timedelta(hours=1))
def purge_expired_logins() -> None:
    now = get_now()
    db.session.execute(delete(LoginChallenge).where(LoginChallenge.expires_at < now))
    db.session.execute(delete(PasskeyChallenge).where(PasskeyChallenge.expires_at < now))
    db.session.execute(delete(LoginThrottle).where(LoginThrottle.window_ends_at < now))
    expired_sessions = delete(LoginSession).where(LoginSession.expires_at < now).returning(LoginSession.id)
    for login_session_id in db.session.scalars(expired_sessions):
        end_login_sockets(login_session_id)
