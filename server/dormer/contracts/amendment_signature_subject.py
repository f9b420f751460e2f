"""An amendment is signed by every buyer and seller, and the last signature puts it in force."""

from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.orm import joinedload

from dormer.contracts.access import get_visible_amendment
from dormer.contracts.amendments import lock_amendment, put_amendment_in_force
from dormer.contracts.current_terms import ContractState, find_contract_state
from dormer.contracts.models import Amendment, AmendmentSource, AmendmentStatus
from dormer.core.database import db
from dormer.files.models import StoredFile
from dormer.files.signer_positions import SignerRole, parse_positions
from dormer.signatures.models import SubjectType
from dormer.signatures.subjects import SignatureSubject, SubjectSigner, register_subject_type
from dormer.transactions.models import TransactionStatus
from dormer.users.models import User


def load_amendment_subject(user: User, amendment_id: UUID) -> SignatureSubject:
    amendment = get_visible_amendment(user, amendment_id)
    transaction = amendment.transaction
    state = find_contract_state(transaction)
    return SignatureSubject(
        title=f"{amendment.title}, {transaction.address}",
        file=amendment.unsigned_file,
        transaction=transaction,
        signers=_list_signers(state) if state else [],
        positions=parse_positions(amendment.signer_positions_json),
        link_path=f"/transactions/{transaction.id}/amendments/{amendment.id}",
        unavailable_reason=_find_unavailable_reason(amendment),
        upload_only_reason=_find_upload_only_reason(amendment, state) if state else None,
    )


def lock_amendment_subject(user: User, amendment_id: UUID) -> None:
    lock_amendment(get_visible_amendment(user, amendment_id))


def handle_amendment_signed(amendment_id: UUID, signed_file: StoredFile, signed_at: datetime) -> None:
    amendment = db.session.get_one(
        Amendment, amendment_id, options=[joinedload(Amendment.transaction)], populate_existing=True
    )
    lock_amendment(amendment)
    # The contract can end or close between the last signature and the finished PDF.
    if _find_unavailable_reason(amendment) is None:
        signed_on = signed_at.astimezone(ZoneInfo(amendment.transaction.timezone)).date()
        author = db.session.get_one(User, amendment.created_by_id)
        put_amendment_in_force(amendment, author, signed_on, signed_file)


def _list_signers(state: ContractState) -> list[SubjectSigner]:
    return [
        SubjectSigner(role=role, index=index, name=party.name, email=party.email, is_required=True)
        for role, parties in ((SignerRole.BUYER, state.buyers), (SignerRole.SELLER, state.sellers))
        for index, party in enumerate(parties)
    ]


def _find_unavailable_reason(amendment: Amendment) -> str | None:
    if amendment.status == AmendmentStatus.SIGNED:
        return "This amendment is already in force."
    if amendment.status == AmendmentStatus.WITHDRAWN:
        return "This amendment was withdrawn."
    if amendment.transaction.status != TransactionStatus.UNDER_CONTRACT:
        return "This transaction is no longer under contract."
    return None


def _find_upload_only_reason(amendment: Amendment, state: ContractState) -> str | None:
    if amendment.source == AmendmentSource.SUMMARY:
        return "A summary can’t be signed. Have the state’s amendment form signed instead."
    if not state.buyers or not state.sellers:
        return "Both sides must sign. To sign here, add the buyer and the seller to Contacts."
    current_names = [party.name for party in state.buyers + state.sellers]
    if amendment.source == AmendmentSource.GENERATED and amendment.signer_names != current_names:
        return "The names in Contacts changed after this PDF was written. Revise it to sign here."
    return None


register_subject_type(
    SubjectType.AMENDMENT, load_amendment_subject, handle_amendment_signed, lock_amendment_subject
)
