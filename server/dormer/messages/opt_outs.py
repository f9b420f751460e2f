"""Email unsubscribes and STOP replies. Each applies to a whole brokerage."""

import re
from uuid import UUID

from itsdangerous import BadData, URLSafeSerializer
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from dormer.core.database import db
from dormer.core.settings import get_settings
from dormer.dnc.internal_list import add_internal_entry
from dormer.messages.models import ClientMessage, EmailSubscription
from dormer.notifications.models import OutboxMessage

# 47 CFR 64.1200(a)(10). "Cancel" and "end" count only alone, since they also start ordinary sentences.
STOP_REPLY_PATTERN = re.compile(
    r"\W*(please\W+)?((stop|stopall|quit|revoke|opt[ -]?out|unsubscribe)\b.*|(cancel|end)\W*)",
    re.IGNORECASE | re.DOTALL,
)


def is_unsubscribed(brokerage_id: UUID, email: str) -> bool:
    statement = select(EmailSubscription.unsubscribed_at).filter_by(
        brokerage_id=brokerage_id, email=email.lower()
    )
    return db.session.scalar(statement) is not None


def create_unsubscribe_url(brokerage_id: UUID, email: str) -> str:
    key = {"brokerage_id": brokerage_id, "email": email.lower()}
    db.session.execute(insert(EmailSubscription).values(**key).on_conflict_do_nothing())
    subscription_id = db.session.scalars(select(EmailSubscription.id).filter_by(**key)).one()
    return f"{get_settings().public_url}/public/unsubscribe/{_create_serializer().dumps(subscription_id.hex)}"


def find_subscription(unsubscribe_token: str) -> EmailSubscription | None:
    try:
        subscription_id = UUID(_create_serializer().loads(unsubscribe_token))
    except BadData:
        return None
    return db.session.get(EmailSubscription, subscription_id)


def record_sms_reply(phone_e164: str, text: str) -> None:
    """Put the number of a STOP reply on the internal list of each brokerage that has messaged it."""
    if not STOP_REPLY_PATTERN.fullmatch(text):
        return
    statement = (
        select(ClientMessage.brokerage_id)
        .join(ClientMessage.outbox_message)
        .where(OutboxMessage.recipient == phone_e164)
        .distinct()
    )
    for brokerage_id in db.session.scalars(statement).all():
        add_internal_entry(brokerage_id, phone_e164, "Replied STOP to a text", added_by_id=None)


def _create_serializer() -> URLSafeSerializer:
    return URLSafeSerializer(get_settings().secret_key.get_secret_value(), salt="unsubscribe")
