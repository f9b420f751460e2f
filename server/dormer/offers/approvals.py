"""Whether a brokerage may use the built-in purchase agreement, which has had no legal review."""

from uuid import UUID

from sqlalchemy import select

from dormer.core.audit import record_audit_event
from dormer.core.database import db, insert_record
from dormer.offers.models import AgreementApproval
from dormer.users.models import User

# Raise this with any change to the wording of `offers/agreement.html`: every admin then approves again.
AGREEMENT_WORDING_VERSION = 1


def find_approval(brokerage_id: UUID) -> AgreementApproval | None:
    return db.session.scalar(
        select(AgreementApproval).filter_by(
            brokerage_id=brokerage_id, wording_version=AGREEMENT_WORDING_VERSION
        )
    )


def approve_agreement(admin: User) -> None:
    if find_approval(admin.brokerage_id):
        return
    insert_record(
        AgreementApproval(
            brokerage_id=admin.brokerage_id, wording_version=AGREEMENT_WORDING_VERSION, approved_by=admin
        )
    )
    record_audit_event(
        admin.brokerage_id, admin.id, "offers.approve_agreement", "Approved the purchase agreement"
    )


def revoke_approval(admin: User) -> None:
    if approval := find_approval(admin.brokerage_id):
        db.session.delete(approval)
        summary = "Withdrew approval of the purchase agreement"
        record_audit_event(admin.brokerage_id, admin.id, "offers.revoke_agreement_approval", summary)
