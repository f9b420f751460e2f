"""Any document on a transaction can be signed by its contacts and its agent."""

from collections import Counter
from uuid import UUID

from dormer.core.database import db
from dormer.documents.access import get_visible_document
from dormer.documents.service import get_document_transaction
from dormer.files.signer_positions import SignerRole
from dormer.signatures.models import SubjectType
from dormer.signatures.subjects import SignatureSubject, SubjectSigner, register_subject_type
from dormer.transactions.models import PartyRole, Transaction
from dormer.transactions.parties import list_parties
from dormer.users.models import User

SIGNER_ROLES = {
    PartyRole.BUYER: SignerRole.BUYER,
    PartyRole.SELLER: SignerRole.SELLER,
    PartyRole.LISTING_AGENT: SignerRole.AGENT,
    PartyRole.BUYER_AGENT: SignerRole.AGENT,
}


def load_document_subject(user: User, document_id: UUID) -> SignatureSubject:
    document = get_visible_document(user, document_id)
    transaction = get_document_transaction(document)
    return SignatureSubject(
        title=document.name,
        file=document.file,
        transaction=transaction,
        signers=_list_possible_signers(transaction),
        positions=[],
        link_path=f"/documents/{document.id}",
        unavailable_reason="This document is archived." if document.archived_at else None,
    )


def _list_possible_signers(transaction: Transaction) -> list[SubjectSigner]:
    owner = db.session.get_one(User, transaction.owner_id)
    people = [
        (SIGNER_ROLES.get(party.role, SignerRole.OTHER), party.name, party.email)
        for party in list_parties(transaction)
    ]
    people.append((SignerRole.AGENT, owner.name, owner.email))
    role_counts: Counter[SignerRole] = Counter()
    signers = []
    for role, name, email in people:
        signers.append(
            SubjectSigner(role=role, index=role_counts[role], name=name, email=email, is_required=False)
        )
        role_counts[role] += 1
    return signers


register_subject_type(SubjectType.DOCUMENT, load_document_subject)
