from sqlalchemy import select

from dormer.brokerages.models import Brokerage, EmailDomain
from dormer.core.database import db


def find_brokerage_by_email(email: str) -> Brokerage | None:
    domain = email.rpartition("@")[2]
    return db.session.scalar(select(Brokerage).join(EmailDomain).where(EmailDomain.domain == domain))
