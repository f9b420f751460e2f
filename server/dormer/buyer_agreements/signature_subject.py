"""Every buyer and the agent sign a buyer agreement."""

from datetime import datetime
from uuid import UUID

from dormer.buyer_agreements.access import get_visible_buyer_agreement
from dormer.buyer_agreements.models import BuyerAgreement, BuyerAgreementStatus
from dormer.buyer_agreements.service import record_signed_copy
from dormer.core.database import db
from dormer.files.models import StoredFile
from dormer.files.signer_positions import SignerRole, parse_positions
from dormer.signatures.models import SubjectType
from dormer.signatures.subjects import SignatureSubject, SubjectSigner, register_subject_type
from dormer.users.models import User

UNAVAILABLE_REASONS = {
    BuyerAgreementStatus.SIGNED: "This agreement has been signed.",
    BuyerAgreementStatus.EXPIRED: "This agreement has expired.",
    BuyerAgreementStatus.CANCELLED: "This agreement was cancelled.",
}
SUMMARY_REASON = "This is a summary and not a contract. Have the state’s form signed, then upload it here."


def load_agreement_subject(user: User, buyer_agreement_id: UUID) -> SignatureSubject:
    agreement = get_visible_buyer_agreement(user, buyer_agreement_id)
    owner = agreement.owner
    buyers = [
        SubjectSigner(
            role=SignerRole.BUYER, index=index, name=buyer.name, email=buyer.email, is_required=True
        )
        for index, buyer in enumerate(agreement.buyers)
    ]
    agent = SubjectSigner(
        role=SignerRole.AGENT, index=0, name=owner.name, email=owner.email, is_required=True
    )
    return SignatureSubject(
        title=agreement.title,
        file=agreement.file,
        transaction=None,
        signers=[*buyers, agent],
        positions=parse_positions(agreement.signer_positions_json),
        link_path=f"/buyer-agreements/{agreement.id}",
        unavailable_reason=UNAVAILABLE_REASONS.get(agreement.status),
        upload_only_reason=SUMMARY_REASON if agreement.is_summary else None,
    )


def lock_agreement_subject(user: User, buyer_agreement_id: UUID) -> None:
    get_visible_buyer_agreement(user, buyer_agreement_id, for_update=True)


def store_signed_agreement(buyer_agreement_id: UUID, signed_file: StoredFile, signed_at: datetime) -> None:
    record_signed_copy(db.session.get_one(BuyerAgreement, buyer_agreement_id), signed_file, signed_at)


register_subject_type(
    SubjectType.BUYER_AGREEMENT, load_agreement_subject, store_signed_agreement, lock_agreement_subject
)
