"""Each signer's emailed link, and whether it may still be used."""

import secrets
from datetime import timedelta
from enum import StrEnum

from dormer.core.clock import get_now
from dormer.core.encryption import decrypt_secret, encrypt_secret, hash_token
from dormer.core.errors import ApiError
from dormer.core.settings import get_settings
from dormer.signatures.access import find_signer_by_token, get_signer_request
from dormer.signatures.messages import email_signing_link
from dormer.signatures.models import (
    SignatureRequest,
    SignatureRequestStatus,
    Signer,
    SignerStatus,
    SigningMethod,
)
from dormer.signatures.subjects import find_current_subject, get_requester

LINK_LIFETIME = timedelta(days=7)
TOKEN_BYTES = 32


class LinkClosure(StrEnum):
    UNKNOWN = "unknown"
    SIGNED = "signed"
    DECLINED = "declined"
    WITHDRAWN = "withdrawn"
    EXPIRED = "expired"


class LinkClosedError(ApiError):
    def __init__(self, closure: LinkClosure) -> None:
        status = 404 if closure == LinkClosure.UNKNOWN else 410
        super().__init__(status, "signing_link_closed", f"signing link is closed: {closure}")
        self.closure = closure


def send_signing_link(signature_request: SignatureRequest, signer: Signer, email: str) -> None:
    """Repeat and extend a live link. A new address or an expired link gets a new one, which ends the old."""
    is_reminder = signer.link_sent_at is not None and email == signer.email
    if signer.encrypted_link_token and is_reminder and not signer.is_link_expired:
        token = decrypt_secret(signer.encrypted_link_token)
    else:
        token = secrets.token_urlsafe(TOKEN_BYTES)
        signer.viewed_at = None
    signer.email = email
    signer.method = SigningMethod.LINK
    signer.link_token_hash = hash_token(token)
    signer.encrypted_link_token = encrypt_secret(token)
    signer.link_sent_at = get_now()
    signer.link_expires_at = expires_at = get_now() + LINK_LIFETIME
    url = f"{get_settings().public_url}/public/signing/{token}"
    email_signing_link(signature_request, email, url, expires_at, is_reminder=is_reminder)


def get_link_signer(token: str) -> Signer:
    """Return the signer of a link that can be used now, or raise `LinkClosedError`."""
    signer = find_signer_by_token(token)
    if signer is None:
        raise LinkClosedError(LinkClosure.UNKNOWN)
    if signer.status == SignerStatus.SIGNED:
        raise LinkClosedError(LinkClosure.SIGNED)
    if signer.status == SignerStatus.DECLINED:
        raise LinkClosedError(LinkClosure.DECLINED)
    if not _is_request_live(get_signer_request(signer)):
        raise LinkClosedError(LinkClosure.WITHDRAWN)
    if signer.is_link_expired:
        raise LinkClosedError(LinkClosure.EXPIRED)
    return signer


def _is_request_live(signature_request: SignatureRequest) -> bool:
    if signature_request.status != SignatureRequestStatus.OPEN:
        return False
    subject = find_current_subject(signature_request)
    has_subscription = get_requester(signature_request).brokerage.subscription_active
    return has_subscription and subject is not None and subject.unavailable_reason is None
