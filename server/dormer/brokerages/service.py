from uuid import UUID

from sqlalchemy import select

from dormer.brokerages.models import Brokerage, EmailDomain
from dormer.core.database import db
from dormer.core.realtime import end_brokerage_sockets


def get_email_domain(email: str) -> str:
    return email.rpartition("@")[2]


def find_brokerage_by_email(email: str) -> Brokerage | None:
    domain = get_email_domain(email)
    return db.session.scalar(select(Brokerage).join(EmailDomain).where(EmailDomain.domain == domain))


def list_email_domains(brokerage_id: UUID) -> list[str]:
    statement = select(EmailDomain.domain).filter_by(brokerage_id=brokerage_id).order_by(EmailDomain.domain)
    return list(db.session.scalars(statement))


def set_subscription(brokerage: Brokerage, *, is_active: bool) -> None:
    """Logins outlast an inactive subscription, so that they work again once it is renewed."""
    brokerage.subscription_active = is_active
    if not is_active:
        end_brokerage_sockets(brokerage.id)
