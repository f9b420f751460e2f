from datetime import timedelta

from sqlalchemy import delete

from dormer.accounts.models import AccountLink
from dormer.core.background import periodic_task
from dormer.core.clock import get_now
from dormer.core.database import db


@periodic_task(timedelta(hours=1))
def purge_expired_account_links() -> None:
    db.session.execute(delete(AccountLink).where(AccountLink.expires_at < get_now()))
