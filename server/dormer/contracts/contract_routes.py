from uuid import UUID

from flask import Response

from dormer.contracts import amendments, termination
from dormer.contracts.access import get_visible_amendment, get_visible_termination
from dormer.contracts.contract_overview import build_contract_overview, describe_amendment
from dormer.contracts.contract_schemas import (
    AmendmentDetail,
    AmendmentInput,
    AmendmentPreview,
    AmendmentSigningInput,
    ContractOverview,
    EarnestOutcomeInput,
    TerminationInput,
)
from dormer.core.api import ApiBlueprint
from dormer.core.errors import require_found
from dormer.files.responses import send_file_content, send_page_image
from dormer.transactions.access import get_visible_transaction
from dormer.users.access import get_current_user

blueprint = ApiBlueprint("contracts", __name__)


@blueprint.get("/transactions/<uuid:transaction_id>/contract")
@blueprint.returns(ContractOverview)
def get_contract_overview(transaction_id: UUID) -> ContractOverview:
    return build_contract_overview(get_visible_transaction(get_current_user(), transaction_id))


@blueprint.post("/transactions/<uuid:transaction_id>/amendments/preview")
@blueprint.body(AmendmentInput)
@blueprint.returns(AmendmentPreview)
def preview_amendment(amendment_input: AmendmentInput, transaction_id: UUID) -> AmendmentPreview:
    transaction = get_visible_transaction(get_current_user(), transaction_id)
    return amendments.preview_amendment(transaction, amendment_input)


@blueprint.post("/transactions/<uuid:transaction_id>/amendments")
@blueprint.body(AmendmentInput)
@blueprint.returns(AmendmentDetail, 201)
def create_amendment(amendment_input: AmendmentInput, transaction_id: UUID) -> AmendmentDetail:
    user = get_current_user()
    transaction = get_visible_transaction(user, transaction_id)
    return describe_amendment(amendments.create_amendment(transaction, user, amendment_input))


@blueprint.post("/amendments/<uuid:amendment_id>/signing")
@blueprint.body(AmendmentSigningInput)
@blueprint.returns_nothing()
def mark_amendment_signed(signing: AmendmentSigningInput, amendment_id: UUID) -> None:
    """Record that everyone signed, which changes the terms and deadlines."""
    user = get_current_user()
    amendments.mark_amendment_signed(get_visible_amendment(user, amendment_id), user, signing)


@blueprint.post("/amendments/<uuid:amendment_id>/withdrawal")
@blueprint.returns_nothing()
def withdraw_amendment(amendment_id: UUID) -> None:
    user = get_current_user()
    amendments.withdraw_amendment(get_visible_amendment(user, amendment_id), user)


@blueprint.get("/amendments/<uuid:amendment_id>/content")
@blueprint.returns_file()
def download_amendment(amendment_id: UUID) -> Response:
    amendment = get_visible_amendment(get_current_user(), amendment_id)
    file = require_found(amendment.file, f"file of amendment_id={amendment_id}")
    return send_file_content(file, f"{amendment.title}, {amendment.transaction.address}")


@blueprint.get("/amendments/<uuid:amendment_id>/pages/<int:page_number>")
@blueprint.returns_file("image/jpeg")
def get_amendment_page(amendment_id: UUID, page_number: int) -> Response:
    amendment = get_visible_amendment(get_current_user(), amendment_id)
    return send_page_image(require_found(amendment.file, f"file of amendment_id={amendment_id}"), page_number)


@blueprint.post("/transactions/<uuid:transaction_id>/terminations")
@blueprint.body(TerminationInput)
@blueprint.returns_nothing()
def terminate_contract(termination_input: TerminationInput, transaction_id: UUID) -> None:
    user = get_current_user()
    termination.terminate_contract(get_visible_transaction(user, transaction_id), user, termination_input)


@blueprint.put("/terminations/<uuid:termination_id>/earnest-outcome")
@blueprint.body(EarnestOutcomeInput)
@blueprint.returns_nothing()
def update_earnest_outcome(outcome: EarnestOutcomeInput, termination_id: UUID) -> None:
    user = get_current_user()
    termination.update_earnest_outcome(get_visible_termination(user, termination_id), user, outcome)
