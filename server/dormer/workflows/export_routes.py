from uuid import UUID

from flask import Response, send_file

from dormer.core.api import ApiBlueprint
from dormer.files.file_names import build_file_name
from dormer.transactions.access import get_visible_transaction
from dormer.users.access import get_current_user
from dormer.workflows.export import ZIP_MIME_TYPE, build_transaction_archive

blueprint = ApiBlueprint("transaction_exports", __name__)


@blueprint.get("/transactions/<uuid:transaction_id>/export")
@blueprint.returns_file(ZIP_MIME_TYPE)
def export_transaction(transaction_id: UUID) -> Response:
    """Download the transaction's documents and a summary as one ZIP archive."""
    user = get_current_user()
    transaction = get_visible_transaction(user, transaction_id)
    archive_file = build_transaction_archive(user, transaction)
    download_name = build_file_name(transaction.address, ZIP_MIME_TYPE)
    response = send_file(archive_file, ZIP_MIME_TYPE, as_attachment=True, download_name=download_name)
    response.headers["Cache-Control"] = "no-store"
    return response
