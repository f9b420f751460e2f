"""The routes that clients' browsers, mail providers and the SMS gateway call."""

import hmac

from flask import Response, render_template, request

from dormer.auth.pages import CONTENT_SECURITY_POLICY, render_notice_page
from dormer.brokerages.models import Brokerage
from dormer.core.api import ApiBlueprint, allow_anonymous
from dormer.core.clock import get_now
from dormer.core.database import db
from dormer.core.email_templates import EmailContent
from dormer.core.errors import ApiError
from dormer.core.settings import get_settings
from dormer.messages.models import EmailSubscription
from dormer.messages.opt_outs import find_subscription, record_sms_reply
from dormer.messages.schemas import SmsReplyInput

blueprint = ApiBlueprint("opt_outs", __name__)

INVALID_LINK_NOTICE = EmailContent(
    heading="This link doesn’t work",
    paragraphs=["Open the whole link from the email, or reply to your agent and ask to be removed."],
)


@blueprint.get("/public/unsubscribe/<unsubscribe_token>")
@allow_anonymous
@blueprint.returns_file("text/html")
def get_unsubscribe_page(unsubscribe_token: str) -> Response:
    """Change nothing, because mail scanners open links."""
    return _render_subscription_page(find_subscription(unsubscribe_token))


@blueprint.post("/public/unsubscribe/<unsubscribe_token>")
@allow_anonymous
@blueprint.returns_file("text/html")
def update_email_subscription(unsubscribe_token: str) -> Response:
    """Unsubscribe (RFC 8058), unless the form has a `resubscribe` field."""
    subscription = find_subscription(unsubscribe_token)
    if subscription:
        subscription.unsubscribed_at = None if "resubscribe" in request.form else get_now()
    return _render_subscription_page(subscription)


@blueprint.post("/public/sms-replies")
@allow_anonymous
@blueprint.body(SmsReplyInput)
@blueprint.returns_nothing()
def receive_sms_reply(reply: SmsReplyInput) -> None:
    """The gateway authenticates with `SMS_GATEWAY_TOKEN` as a bearer token."""
    gateway_token = get_settings().sms_gateway_token
    authorization = request.headers.get("Authorization", "").encode()
    if not gateway_token or not hmac.compare_digest(
        authorization, f"Bearer {gateway_token.get_secret_value()}".encode()
    ):
        raise ApiError(401, "unauthorized", "the Authorization header does not hold SMS_GATEWAY_TOKEN")
    record_sms_reply(reply.phone, reply.text)


def _render_subscription_page(subscription: EmailSubscription | None) -> Response:
    if subscription is None:
        return render_notice_page(INVALID_LINK_NOTICE, 404)
    brokerage = db.session.get_one(Brokerage, subscription.brokerage_id)
    html = render_template("messages/subscription_page.html", subscription=subscription, brokerage=brokerage)
    return Response(html, headers={"Content-Security-Policy": CONTENT_SECURITY_POLICY})
