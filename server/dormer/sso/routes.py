from collections.abc import Mapping
from uuid import UUID

from flask import Response, request

from dormer.auth.pages import render_notice_page
from dormer.auth.schemas import TokenPair
from dormer.core.api import ApiBlueprint, allow_anonymous
from dormer.core.email_templates import EmailContent
from dormer.core.rate_limits import get_sign_in_rate_limit, limiter
from dormer.sso import flows, saml
from dormer.sso.schemas import SsoExchangeInput, SsoRedirect, SsoStartInput

blueprint = ApiBlueprint("sso", __name__, url_prefix="/auth/sso")
limiter.limit(get_sign_in_rate_limit)(blueprint)

UNKNOWN_FLOW_NOTICE = EmailContent(
    heading="Start from the Dormer app",
    paragraphs=["This sign-in has expired, or didn’t start in Dormer. Open the app and sign in again."],
)


@blueprint.post("/start")
@allow_anonymous
@blueprint.body(SsoStartInput)
@blueprint.returns(SsoRedirect)
def start_sso_sign_in(start_input: SsoStartInput) -> SsoRedirect:
    return flows.start_sign_in(start_input)


@blueprint.get("/<uuid:brokerage_id>/callback")
@allow_anonymous
def receive_oauth_callback(brokerage_id: UUID) -> Response:
    return _return_to_app(brokerage_id, request.args.get("state", ""), request.args)


@blueprint.post("/<uuid:brokerage_id>/callback")
@allow_anonymous
def receive_saml_callback(brokerage_id: UUID) -> Response:
    return _return_to_app(brokerage_id, request.form.get("RelayState", ""), request.form)


@blueprint.get("/<uuid:brokerage_id>/metadata")
@allow_anonymous
def get_saml_metadata(brokerage_id: UUID) -> Response:
    return Response(saml.build_service_metadata(brokerage_id), mimetype="application/samlmetadata+xml")


@blueprint.post("/exchange")
@allow_anonymous
@blueprint.body(SsoExchangeInput)
@blueprint.returns(TokenPair)
def complete_sso_sign_in(exchange_input: SsoExchangeInput) -> TokenPair:
    return flows.exchange_grant(exchange_input)


def _return_to_app(brokerage_id: UUID, state: str, parameters: Mapping[str, str]) -> Response:
    flow = flows.consume_flow(brokerage_id, state)
    if flow is None:
        return render_notice_page(UNKNOWN_FLOW_NOTICE, 400)
    return Response(status=303, headers={"Location": flows.complete_flow(flow, parameters)})
