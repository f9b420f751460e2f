from datetime import timedelta

from sqlalchemy import delete

from dormer.core.background import periodic_task
from dormer.core.clock import get_now
from dormer.core.database import db
from dormer.sso.models import SsoFlow, SsoGrant


@periodic_task(timedelta(hours=1))
def purge_expired_sso_flows() -> None:
    db.session.execute(delete(SsoFlow).where(SsoFlow.expires_at < get_now()))
    db.session.execute(delete(SsoGrant).where(SsoGrant.expires_at < get_now()))
