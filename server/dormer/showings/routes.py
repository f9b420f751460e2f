from uuid import UUID

from flask import Response

from dormer.core.api import ApiBlueprint
from dormer.core.csv_export import CSV_MIME_TYPE, send_csv
from dormer.core.database import db
from dormer.core.pagination import Page
from dormer.showings import availability, creation, fees, overviews, service
from dormer.showings.access import get_visible_showing, lock_visible_showing
from dormer.showings.models import ShowingRequest
from dormer.showings.schemas import (
    Showing,
    ShowingCompletionInput,
    ShowingFeeStatement,
    ShowingHistoryQuery,
    ShowingMonthQuery,
    ShowingOverview,
    ShowingPauseInput,
    ShowingRequestInput,
)
from dormer.users.access import STAFF_ROLES, get_current_user, require_role

blueprint = ApiBlueprint("showings", __name__)


@blueprint.get("/showings/overview")
@blueprint.returns(ShowingOverview)
def get_showing_overview() -> ShowingOverview:
    user = get_current_user()
    return ShowingOverview(
        is_paused=availability.is_agent_paused(user),
        active_showings=overviews.list_active_showings(user),
    )


@blueprint.get("/showings/history")
@blueprint.query(ShowingHistoryQuery)
@blueprint.returns_page(Showing)
def list_showing_history(query: ShowingHistoryQuery) -> Page[Showing]:
    return overviews.list_showing_history(get_current_user(), query)


@blueprint.put("/showings/pause")
@blueprint.body(ShowingPauseInput)
@blueprint.returns_nothing()
def set_showing_pause(pause_input: ShowingPauseInput) -> None:
    availability.set_agent_paused(get_current_user(), pause_input.is_paused)


@blueprint.get("/showings/fees")
@blueprint.query(ShowingMonthQuery)
@blueprint.returns(ShowingFeeStatement)
def get_showing_fees(query: ShowingMonthQuery) -> ShowingFeeStatement:
    user = get_current_user()
    return fees.get_fee_statement(user, fees.resolve_month_start(user, query.month))


@blueprint.get("/showings/fees/export")
@require_role(*STAFF_ROLES)
@blueprint.query(ShowingMonthQuery)
@blueprint.returns_file(CSV_MIME_TYPE)
def export_showing_fees(query: ShowingMonthQuery) -> Response:
    staff = get_current_user()
    month_start = fees.resolve_month_start(staff, query.month)
    rows = fees.list_export_rows(staff, month_start)
    return send_csv(f"showing-fees-{month_start:%Y-%m}.csv", fees.EXPORT_HEADER, rows)


@blueprint.post("/showings")
@blueprint.body(ShowingRequestInput)
@blueprint.returns(Showing, 201)
def create_showing(request_input: ShowingRequestInput) -> Showing:
    return _describe_changed_showing(creation.create_showing(get_current_user(), request_input))


@blueprint.get("/showings/<uuid:showing_request_id>")
@blueprint.returns(Showing)
def get_showing(showing_request_id: UUID) -> Showing:
    user = get_current_user()
    return overviews.describe_showing(get_visible_showing(user, showing_request_id), user)


@blueprint.post("/showings/<uuid:showing_request_id>/accept")
@blueprint.returns(Showing)
def accept_showing(showing_request_id: UUID) -> Showing:
    return _describe_changed_showing(service.accept_showing(get_current_user(), showing_request_id))


@blueprint.post("/showings/<uuid:showing_request_id>/decline")
@blueprint.returns(Showing)
def decline_showing(showing_request_id: UUID) -> Showing:
    showing = lock_visible_showing(get_current_user(), showing_request_id)
    service.decline_showing(showing, get_current_user())
    return _describe_changed_showing(showing)


@blueprint.post("/showings/<uuid:showing_request_id>/cancel")
@blueprint.returns(Showing)
def cancel_showing(showing_request_id: UUID) -> Showing:
    showing = lock_visible_showing(get_current_user(), showing_request_id)
    service.cancel_showing(showing, get_current_user())
    return _describe_changed_showing(showing)


@blueprint.post("/showings/<uuid:showing_request_id>/complete")
@blueprint.body(ShowingCompletionInput)
@blueprint.returns(Showing)
def complete_showing(completion: ShowingCompletionInput, showing_request_id: UUID) -> Showing:
    showing = lock_visible_showing(get_current_user(), showing_request_id)
    service.complete_showing(showing, get_current_user(), completion)
    return _describe_changed_showing(showing)


def _describe_changed_showing(showing: ShowingRequest) -> Showing:
    # Flushing copies the relationships to their ID columns.
    db.session.flush()
    return overviews.describe_showing(showing, get_current_user())
