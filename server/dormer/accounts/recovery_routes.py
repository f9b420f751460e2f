from urllib.parse import urlencode

from flask import Response

from dormer.accounts import recovery
from dormer.accounts.schemas import AccountLinkDetails, AccountLinkInput, LinkPasswordInput
from dormer.auth.pages import render_notice_page
from dormer.auth.schemas import LookupInput, TokenPair
from dormer.core.api import ApiBlueprint, allow_anonymous
from dormer.core.email_templates import EmailContent, EmailLink
from dormer.core.rate_limits import get_sign_in_rate_limit, limiter
from dormer.core.settings import get_settings

blueprint = ApiBlueprint("recovery", __name__)
limiter.limit(get_sign_in_rate_limit)(blueprint)


@blueprint.post("/auth/password-resets")
@allow_anonymous
@blueprint.body(LookupInput)
@blueprint.returns_nothing()
def request_password_reset(lookup_input: LookupInput) -> None:
    recovery.request_password_reset(lookup_input.email)


@blueprint.get("/public/account-links/<token>")
@allow_anonymous
def show_account_link_page(token: str) -> Response:
    """Hand the token to the app. Opening the page uses nothing up, because mail scanners open links."""
    app_url = f"{get_settings().app_link_prefixes[0]}account-link?{urlencode({'token': token})}"
    content = EmailContent(
        heading="Continue in Dormer",
        paragraphs=["You choose your password in the app."],
        link=EmailLink("Open Dormer", app_url),
        footnote="Nothing happens? Install Dormer on your phone, then open the email’s link there.",
    )
    return render_notice_page(content)


@blueprint.post("/auth/account-links/lookup")
@allow_anonymous
@blueprint.body(AccountLinkInput)
@blueprint.returns(AccountLinkDetails)
def look_up_account_link(link_input: AccountLinkInput) -> AccountLinkDetails:
    return recovery.get_link_details(link_input.token)


@blueprint.post("/auth/account-links/password")
@allow_anonymous
@blueprint.body(LinkPasswordInput)
@blueprint.returns(TokenPair)
def set_password_from_link(password_input: LinkPasswordInput) -> TokenPair:
    return recovery.set_password_from_link(password_input)
