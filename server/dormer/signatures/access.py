"""Whoever may see a record may see and manage its signature requests."""

from uuid import UUID

from sqlalchemy import select

from dormer.core.database import db
from dormer.core.encryption import hash_token
from dormer.core.errors import require_found
from dormer.signatures.models import SignatureRequest, Signer
from dormer.signatures.subjects import get_visible_subject
from dormer.users.models import User


def get_visible_request(user: User, request_id: UUID) -> SignatureRequest:
    statement = select(SignatureRequest).filter_by(id=request_id, brokerage_id=user.brokerage_id)
    signature_request = require_found(db.session.scalar(statement), f"signature_request_id={request_id}")
    get_visible_subject(user, signature_request.subject_type, signature_request.subject_id)
    return signature_request


def get_visible_signer(user: User, signer_id: UUID) -> Signer:
    statement = select(Signer).filter_by(id=signer_id, brokerage_id=user.brokerage_id)
    signer = require_found(db.session.scalar(statement), f"signer_id={signer_id}")
    get_visible_request(user, signer.request_id)
    return signer


def find_signer_by_token(token: str) -> Signer | None:
    return db.session.scalar(select(Signer).filter_by(link_token_hash=hash_token(token)))


def get_signer_request(signer: Signer) -> SignatureRequest:
    return db.session.get_one(SignatureRequest, signer.request_id)


def lock_request(request_id: UUID) -> SignatureRequest:
    """Lock the request until commit, and reload it and its signers."""
    db.session.flush()
    statement = select(SignatureRequest).filter_by(id=request_id).with_for_update(of=SignatureRequest)
    return db.session.scalars(statement.execution_options(populate_existing=True)).one()
