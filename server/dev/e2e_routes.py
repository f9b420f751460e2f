"""Routes with which each end-to-end test creates the brokerage that it needs."""

from uuid import UUID, uuid4

from flask import Blueprint, request
from sqlalchemy import update

from dev.seed.brokerages import PASSWORD, create_brokerage
from dev.seed.main import add_sample_data
from dev.seed.sso import seed_sso
from dormer.auth.fresh_sign_in import FRESH_SIGN_IN_WINDOW
from dormer.auth.models import LoginSession
from dormer.auth.sessions import start_login_session
from dormer.brokerages.models import Brokerage
from dormer.brokerages.service import set_subscription
from dormer.core.api import allow_anonymous
from dormer.core.clock import get_now
from dormer.core.database import db
from dormer.sso.models import SsoProtocol
from dormer.users.models import User

blueprint = Blueprint("e2e", __name__, url_prefix="/dev")


def _describe_member(user: User) -> dict[str, object]:
    tokens = start_login_session(user, "Browser preview")
    return {
        "id": user.id,
        "name": user.name,
        "email": user.email,
        "password": PASSWORD,
        "officeId": user.office_id,
        "accessToken": tokens.access_token,
        "refreshToken": tokens.refresh_token,
    }


@blueprint.post("/brokerages")
@allow_anonymous
def create_test_brokerage() -> dict[str, object]:
    """Take `{sampleData}` and return the new brokerage's members, signed in."""
    context = create_brokerage("Northlake Realty", f"{uuid4().hex[:8]}.example")
    if request.get_json()["sampleData"]:
        add_sample_data(context)
    return {
        "id": context.brokerage.id,
        "domain": context.domain,
        "agent": _describe_member(context.agent),
        "staff": _describe_member(context.staff),
        "admin": _describe_member(context.admin),
        "newAgent": _describe_member(context.new_agent),
        "colleagues": [_describe_member(colleague) for colleague in context.colleagues],
    }


@blueprint.delete("/brokerages/<uuid:brokerage_id>/subscription")
@allow_anonymous
def end_subscription(brokerage_id: UUID) -> dict[str, object]:
    set_subscription(db.session.get_one(Brokerage, brokerage_id), is_active=False)
    return {}


@blueprint.put("/brokerages/<uuid:brokerage_id>/sso/<protocol>")
@allow_anonymous
def enforce_sso(brokerage_id: UUID, protocol: str) -> dict[str, object]:
    seed_sso(db.session.get_one(Brokerage, brokerage_id), SsoProtocol(protocol))
    return {}


@blueprint.delete("/users/<uuid:user_id>/fresh-sign-in")
@allow_anonymous
def expire_fresh_sign_in(user_id: UUID) -> dict[str, object]:
    authenticated_at = get_now() - FRESH_SIGN_IN_WINDOW
    db.session.execute(
        update(LoginSession).filter_by(user_id=user_id).values(authenticated_at=authenticated_at)
    )
    return {}
