"""The page on which a signer without an account reads and signs. The link's token is the only credential."""

from pathlib import Path

from flask import Response, make_response, render_template, request, send_file

from dormer.core.api import ApiBlueprint, allow_anonymous
from dormer.core.errors import require_found
from dormer.files.pdf_rendering import REGULAR_FONT_PATH, SEMIBOLD_FONT_PATH
from dormer.files.responses import send_file_content, send_page_image
from dormer.signatures import answers
from dormer.signatures.access import get_signer_request
from dormer.signatures.consent import CONSENT_DETAILS, CONSENT_STATEMENT
from dormer.signatures.links import LinkClosedError, get_link_signer
from dormer.signatures.messages import describe_document
from dormer.signatures.schemas import DeclineSigningInput, SignatureInput
from dormer.signatures.subjects import get_requester

ASSET_PATHS = {
    path.name: path
    for path in [REGULAR_FONT_PATH, SEMIBOLD_FONT_PATH, *(Path(__file__).parent / "assets").iterdir()]
}
PAGE_POLICY = "default-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'"

blueprint = ApiBlueprint("signing_page", __name__)


@blueprint.get("/public/signing/<signing_token>")
@allow_anonymous
@blueprint.returns_file("text/html")
def get_signing_page(signing_token: str) -> Response:
    try:
        signer = get_link_signer(signing_token)
    except LinkClosedError as error:
        return _send_page(render_template("signatures/link_closed.html", closure=error.closure), error.status)
    answers.record_link_view(signer)
    signature_request = get_signer_request(signer)
    html = render_template(
        "signatures/signing_page.html",
        token=signing_token,
        title=describe_document(signature_request),
        signature_request=signature_request,
        signer=signer,
        positions=signer.positions,
        requester=get_requester(signature_request),
        consent_statement=CONSENT_STATEMENT,
        consent_details=CONSENT_DETAILS,
    )
    return _send_page(html, 200)


@blueprint.get("/public/signing/<signing_token>/pages/<int:page_number>")
@allow_anonymous
@blueprint.returns_file("image/jpeg")
def get_signing_page_image(signing_token: str, page_number: int) -> Response:
    response = send_page_image(get_signer_request(get_link_signer(signing_token)).source_file, page_number)
    # The signer may be on a shared computer.
    response.headers["Cache-Control"] = "no-store"
    return response


@blueprint.get("/public/signing/<signing_token>/content")
@allow_anonymous
@blueprint.returns_file()
def get_signing_content(signing_token: str) -> Response:
    signature_request = get_signer_request(get_link_signer(signing_token))
    return send_file_content(signature_request.source_file, signature_request.title)


@blueprint.post("/public/signing/<signing_token>/signature")
@allow_anonymous
@blueprint.body(SignatureInput)
@blueprint.returns_nothing()
def sign_by_link(signature_input: SignatureInput, signing_token: str) -> None:
    origin = answers.AnswerOrigin(ip_address=request.remote_addr, host=None)
    answers.record_signature(get_link_signer(signing_token), signature_input, origin)


@blueprint.post("/public/signing/<signing_token>/decline")
@allow_anonymous
@blueprint.body(DeclineSigningInput)
@blueprint.returns_nothing()
def decline_by_link(decline_input: DeclineSigningInput, signing_token: str) -> None:
    origin = answers.AnswerOrigin(ip_address=request.remote_addr, host=None)
    answers.record_decline(get_link_signer(signing_token), decline_input.reason, origin)


@blueprint.get("/public/signing-assets/<asset_name>")
@allow_anonymous
@blueprint.returns_file()
def get_signing_asset(asset_name: str) -> Response:
    return send_file(require_found(ASSET_PATHS.get(asset_name), f"asset_name={asset_name!r}"))


def _send_page(html: str, status: int) -> Response:
    response = make_response(html, status)
    response.headers["Content-Security-Policy"] = PAGE_POLICY
    return response
