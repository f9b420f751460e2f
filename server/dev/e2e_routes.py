"""Routes with which each end-to-end test creates the brokerage that it needs."""

from uuid import UUID, uuid4

from flask import Blueprint, request

from dev.seed.brokerages import PASSWORD, create_brokerage
from dev.seed.main import add_sample_data
from dormer.auth.sessions import start_login_session
from dormer.brokerages.models import Brokerage
from dormer.core.api import allow_anonymous
from dormer.core.database import db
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
    db.session.get_one(Brokerage, brokerage_id).subscription_active = False
    return {}
