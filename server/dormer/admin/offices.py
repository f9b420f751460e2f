from dataclasses import asdict

from sqlalchemy import func, select

from dormer.admin.schemas import OfficeInput
from dormer.brokerages.models import Office
from dormer.core.audit import record_audit_event
from dormer.core.database import db, insert_record
from dormer.core.errors import InvalidFieldsError
from dormer.core.formatting import format_cents
from dormer.core.realtime import emit_to_brokerage
from dormer.users.models import User


def create_office(actor: User, office_input: OfficeInput) -> Office:
    office = Office(brokerage_id=actor.brokerage_id)
    _apply_input(office, office_input)
    record_audit_event(actor.brokerage_id, actor.id, "office.created", f"Added {office.name}")
    return insert_record(office)


def update_office(actor: User, office: Office, office_input: OfficeInput) -> None:
    summary = f"Edited {office_input.name}"
    if office_input.showing_fee_cents != office.showing_fee_cents:
        summary += f" and set its showing price to {format_cents(office_input.showing_fee_cents)}"
    _apply_input(office, office_input)
    record_audit_event(actor.brokerage_id, actor.id, "office.updated", summary)
    emit_to_brokerage(actor.brokerage_id, "member:changed")


def _apply_input(office: Office, office_input: OfficeInput) -> None:
    same_name = select(Office.id).where(
        Office.brokerage_id == office.brokerage_id, func.lower(Office.name) == func.lower(office_input.name)
    )
    if db.session.scalar(same_name) not in (None, office.id):
        raise InvalidFieldsError({"name": "Another office has this name."})
    for field_name, value in asdict(office_input).items():
        setattr(office, field_name, value)
