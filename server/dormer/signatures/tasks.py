from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from dormer.core.background import background_task, enqueue_after_commit, periodic_task
from dormer.core.database import db
from dormer.signatures.completion import finalize_request
from dormer.signatures.models import SignatureRequest, SignatureRequestStatus


@background_task
def finalize_signature_request(request_id: UUID) -> None:
    finalize_request(request_id)


@periodic_task(timedelta(minutes=1))
def resume_signature_finalization() -> None:
    """Queue the requests whose task was lost or failed."""
    statement = select(SignatureRequest.id).filter_by(status=SignatureRequestStatus.FINALIZING)
    for request_id in db.session.scalars(statement):
        enqueue_after_commit(finalize_signature_request, request_id)
