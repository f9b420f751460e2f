"""`Idempotency-Key` handling: a retried write returns its first response and changes nothing."""

import hashlib
from datetime import datetime, timedelta
from uuid import UUID

from flask import Response, g, request
from sqlalchemy import ForeignKey, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from dormer.core.clock import get_now
from dormer.core.database import Base, db
from dormer.core.errors import ApiError

KEY_RETENTION = timedelta(days=30)
MAX_KEY_LENGTH = 200
HASH_CHUNK_BYTES = 1024 * 1024
WRITE_METHODS = {"POST", "PUT", "PATCH", "DELETE"}


class IdempotencyRecord(Base):
    __tablename__ = "idempotency_records"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    request_hash: Mapped[str]
    response_status: Mapped[int | None]
    response_body: Mapped[bytes | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now, index=True)


def claim_idempotency_key(user_id: UUID) -> Response | None:
    """Claim the request's key, or return the stored response if an earlier request committed it.

    The insert waits for a concurrent request with the same key, so only one of them runs.
    """
    key = request.headers.get("Idempotency-Key")
    if key is None or request.method not in WRITE_METHODS or request.path.startswith("/auth/"):
        return None
    if len(key) > MAX_KEY_LENGTH:
        raise ApiError(400, "invalid_idempotency_key", f"Idempotency-Key exceeds {MAX_KEY_LENGTH} characters")

    request_hash = _hash_request()
    claim = insert(IdempotencyRecord).values(user_id=user_id, key=key, request_hash=request_hash)
    if db.session.scalar(claim.on_conflict_do_nothing().returning(IdempotencyRecord.key)) is not None:
        g.idempotency_claim = (user_id, key)
        return None

    record = db.session.get_one(IdempotencyRecord, (user_id, key))
    if record.request_hash != request_hash:
        raise ApiError(422, "idempotency_key_reused", f"Idempotency-Key={key!r} was used for another request")
    return Response(record.response_body, record.response_status, mimetype="application/json")


def store_idempotent_response(response: Response) -> None:
    if "idempotency_claim" not in g:
        return
    user_id, key = g.idempotency_claim
    db.session.execute(
        update(IdempotencyRecord)
        .filter_by(user_id=user_id, key=key)
        .values(response_status=response.status_code, response_body=response.get_data())
    )


def delete_expired_idempotency_records() -> None:
    db.session.execute(
        delete(IdempotencyRecord).where(IdempotencyRecord.created_at < get_now() - KEY_RETENTION)
    )


def _hash_request() -> str:
    digest = hashlib.sha256(f"{request.method} {request.full_path}".encode())
    # A multipart body is hashed by its parts, because its boundary differs between attempts.
    digest.update(repr(list(request.form.items(multi=True))).encode())
    for _, file in request.files.items(multi=True):
        while chunk := file.read(HASH_CHUNK_BYTES):
            digest.update(chunk)
        digest.update(str(file.tell()).encode())
        file.seek(0)
    digest.update(request.get_data())
    return digest.hexdigest()
