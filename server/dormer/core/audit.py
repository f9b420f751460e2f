"""The audit log of sign-ins and administrative changes."""

from typing import Any
from uuid import UUID

from flask import has_request_context, request
from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from dormer.core.database import TenantRecord, db


class AuditEvent(TenantRecord):
    __tablename__ = "audit_events"
    __table_args__ = (Index(None, "brokerage_id", "created_at", "id"),)

    # None when an operator command made the change.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    action: Mapped[str]
    summary: Mapped[str]
    details: Mapped[dict[str, Any]]
    ip_address: Mapped[str | None]


def record_audit_event(
    brokerage_id: UUID, actor_id: UUID | None, action: str, summary: str, **details: str | int | bool | None
) -> None:
    """Record `action` (`domain.verb`). Admins read `summary` after the actor's name: "Signed in"."""
    db.session.add(
        AuditEvent(
            brokerage_id=brokerage_id,
            actor_id=actor_id,
            action=action,
            summary=summary,
            details=details,
            ip_address=request.remote_addr if has_request_context() else None,
        )
    )
