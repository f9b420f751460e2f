from dataclasses import asdict

from sqlalchemy.orm import joinedload

from dormer.core.database import insert_record
from dormer.core.errors import ConflictError, InvalidFieldsError
from dormer.core.pagination import Page, paginate
from dormer.core.phone_numbers import format_phone_number
from dormer.notifications.kinds import NotificationKind
from dormer.notifications.service import notify_user
from dormer.roster.access import select_visible_referrals
from dormer.roster.models import Referral
from dormer.roster.schemas import ReferralInput
from dormer.users.models import User


def list_referrals(user: User, cursor: str | None) -> Page[Referral]:
    statement = select_visible_referrals(user).options(
        joinedload(Referral.sender), joinedload(Referral.recipient)
    )
    return paginate(statement, [Referral.created_at, Referral.id], cursor, descending=True)


def refer_client(sender: User, recipient: User, referral_input: ReferralInput) -> Referral:
    if recipient.id == sender.id:
        raise ConflictError("self_referral", f"user_id={recipient.id} is the sender")
    if not (referral_input.client_phone or referral_input.client_email):
        raise InvalidFieldsError({"clientPhone": "Add a phone number or an email."})
    referral = insert_record(
        Referral(
            brokerage_id=sender.brokerage_id, sender=sender, recipient=recipient, **asdict(referral_input)
        )
    )
    title = f"{sender.name} referred {referral.client_name} to you"
    notify_user(recipient, NotificationKind.REFERRAL, title, _describe_client(referral), "/roster/referrals")
    return referral


def _describe_client(referral: Referral) -> str:
    phone = format_phone_number(referral.client_phone) if referral.client_phone else None
    contact_details = " or ".join(filter(None, [phone, referral.client_email]))
    return f"Reach them at {contact_details}. {referral.note or ''}".strip()
