from datetime import timedelta
from zoneinfo import ZoneInfo

from dormer.core.clock import get_now
from dormer.core.database import insert_record
from dormer.core.encryption import encrypt_secret
from dormer.core.errors import ConflictError, InvalidFieldsError
from dormer.showings.models import ShowingRequest
from dormer.showings.routing import advance_routing
from dormer.showings.schemas import ShowingRequestInput
from dormer.transactions.access import get_visible_transaction
from dormer.users.models import User

MAX_WINDOW_HOURS = 8
MAX_LEAD_DAYS = 90


def create_showing(requester: User, request_input: ShowingRequestInput) -> ShowingRequest:
    """Store the request at the office's price and invite the first batch."""
    office = requester.office
    _validate_window(request_input)
    if request_input.expected_fee_cents != office.showing_fee_cents:
        raise ConflictError(
            "fee_changed",
            f"expected_fee_cents={request_input.expected_fee_cents} differs from "
            f"showing_fee_cents={office.showing_fee_cents}",
        )
    access_notes = request_input.access_notes
    showing = ShowingRequest(
        brokerage_id=requester.brokerage_id,
        requester=requester,
        assignee=None,
        invitations=[],
        office_id=office.id,
        timezone=office.timezone,
        window_start=request_input.window_start,
        window_end=request_input.window_end,
        window_start_on=request_input.window_start.astimezone(ZoneInfo(office.timezone)).date(),
        notes=request_input.notes or None,
        client_name=request_input.client_name,
        client_phone=request_input.client_phone,
        encrypted_access_notes=encrypt_secret(access_notes) if access_notes else None,
        fee_cents=office.showing_fee_cents,
    )
    _set_property(showing, request_input)
    advance_routing(insert_record(showing))
    return showing


def _set_property(showing: ShowingRequest, request_input: ShowingRequestInput) -> None:
    if request_input.transaction_id:
        transaction = get_visible_transaction(showing.requester, request_input.transaction_id)
        showing.transaction_id = transaction.id
        showing.address = transaction.address
        showing.city = transaction.city
        showing.photo_listing_id = transaction.listing_id if transaction.has_photo else None
    elif request_input.address:
        showing.address = request_input.address
    else:
        raise InvalidFieldsError({"address": "Choose a transaction or enter an address."})


def _validate_window(request_input: ShowingRequestInput) -> None:
    now, window_start, window_end = get_now(), request_input.window_start, request_input.window_end
    if window_start <= now:
        raise InvalidFieldsError({"windowStart": "Choose a time that’s still ahead."})
    if window_start > now + timedelta(days=MAX_LEAD_DAYS):
        raise InvalidFieldsError({"windowStart": f"Choose a day in the next {MAX_LEAD_DAYS} days."})
    if window_end <= window_start:
        raise InvalidFieldsError({"windowEnd": "The showing has to end after it starts."})
    if window_end > window_start + timedelta(hours=MAX_WINDOW_HOURS):
        raise InvalidFieldsError({"windowEnd": f"Keep the showing to {MAX_WINDOW_HOURS} hours or less."})
