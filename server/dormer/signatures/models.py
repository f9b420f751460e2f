from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Identity, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dormer.core.clock import get_now
from dormer.core.database import TenantRecord
from dormer.files.models import StoredFile
from dormer.files.signer_positions import SignerPosition, SignerRole, parse_positions


class SubjectType(StrEnum):
    DOCUMENT = "document"
    OFFER = "offer"
    BUYER_AGREEMENT = "buyer_agreement"
    AMENDMENT = "amendment"


class SignatureRequestStatus(StrEnum):
    OPEN = "open"
    # Everyone has signed, and the worker is making the signed PDF.
    FINALIZING = "finalizing"
    COMPLETED = "completed"
    DECLINED = "declined"
    VOIDED = "voided"


ACTIVE_STATUSES = (SignatureRequestStatus.OPEN, SignatureRequestStatus.FINALIZING)


class SigningMethod(StrEnum):
    IN_PERSON = "in_person"
    LINK = "link"


class SignerStatus(StrEnum):
    PENDING = "pending"
    SIGNED = "signed"
    DECLINED = "declined"


class SignatureRequest(TenantRecord):
    __tablename__ = "signature_requests"
    __table_args__ = (
        Index(None, "subject_id", "sequence_number"),
        Index(None, "subject_id", unique=True, postgresql_where="status IN ('open', 'finalizing')"),
        Index(None, "updated_at", postgresql_where="status = 'finalizing'"),
    )

    sequence_number: Mapped[int] = mapped_column(Identity())
    requester_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    transaction_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("transactions.id", ondelete="CASCADE"), index=True
    )
    subject_type: Mapped[SubjectType]
    subject_id: Mapped[UUID]
    title: Mapped[str]
    # The IANA zone of the dates that are written beside signatures.
    timezone: Mapped[str]
    message: Mapped[str | None]
    status: Mapped[SignatureRequestStatus] = mapped_column(default=SignatureRequestStatus.OPEN)
    source_file_id: Mapped[UUID] = mapped_column(ForeignKey("stored_files.id"), index=True)
    signed_file_id: Mapped[UUID | None] = mapped_column(ForeignKey("stored_files.id"), index=True)
    # The signed file was uploaded, so the request has no signers.
    is_signed_elsewhere: Mapped[bool] = mapped_column(default=False)
    completed_at: Mapped[datetime | None]

    # Loaded with every request: each use shows its files and signers.
    source_file: Mapped[StoredFile] = relationship(foreign_keys=source_file_id, lazy="joined", innerjoin=True)
    signed_file: Mapped[StoredFile | None] = relationship(foreign_keys=signed_file_id, lazy="joined")
    signers: Mapped[list["Signer"]] = relationship(lazy="selectin", order_by="Signer.sort_order")

    @property
    def file(self) -> StoredFile:
        return self.signed_file or self.source_file


class Signer(TenantRecord):
    __tablename__ = "signers"

    request_id: Mapped[UUID] = mapped_column(
        ForeignKey("signature_requests.id", ondelete="CASCADE"), index=True
    )
    sort_order: Mapped[int]
    role: Mapped[SignerRole]
    name: Mapped[str]
    email: Mapped[str | None]
    # Until the signer answers, how they were asked; afterwards, how they answered.
    method: Mapped[SigningMethod]
    status: Mapped[SignerStatus] = mapped_column(default=SignerStatus.PENDING)
    position_values: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)

    link_token_hash: Mapped[str | None] = mapped_column(unique=True)
    # Lets a reminder repeat the same link.
    encrypted_link_token: Mapped[str | None]
    link_sent_at: Mapped[datetime | None]
    link_expires_at: Mapped[datetime | None]
    viewed_at: Mapped[datetime | None]

    answered_at: Mapped[datetime | None]
    ip_address: Mapped[str | None]
    # The member on whose phone the signer answered.
    host_name: Mapped[str | None]
    decline_reason: Mapped[str | None]
    # Serialized `Mark` values. Deferred, because only the signed PDF needs them.
    signature_mark: Mapped[dict[str, Any] | None] = mapped_column(deferred=True)
    initials_mark: Mapped[dict[str, Any] | None] = mapped_column(deferred=True)

    @property
    def positions(self) -> list[SignerPosition]:
        return parse_positions(self.position_values)

    @property
    def is_link_expired(self) -> bool:
        return self.link_expires_at is not None and self.link_expires_at <= get_now()
