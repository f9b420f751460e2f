from datetime import datetime, timedelta

from dev.mls.catalog import MLS_NUMBERS_BY_ADDRESS
from dev.seed.context import SeedContext
from dormer.core.clock import get_now
from dormer.core.database import insert_record
from dormer.core.encryption import encrypt_secret
from dormer.listings.service import fetch_listing
from dormer.showings.models import (
    ClientInterest,
    ShowingInvitation,
    ShowingInvitationStatus,
    ShowingRequest,
    ShowingStatus,
)
from dormer.showings.routing import BATCH_TIMEOUT
from dormer.users.models import User

LISTING_ADDRESS = "26 Birch Hollow Road"
# Days from today, the client's interest, and feedback.
LISTING_SHOWINGS = [
    (-6, ClientInterest.MEDIUM, "Liked the yard and the light. Worried about the age of the roof."),
    (-4, ClientInterest.LOW, "The bedrooms felt small for the price."),
    (-2, ClientInterest.HIGH, "Loved the kitchen and asked for a second visit this weekend."),
]


def seed_showings(context: SeedContext) -> None:
    """Writes the rows directly, so that seeding sends no email."""
    agent = context.agent
    daniel, linh, sean, amina, *_ = context.colleagues

    for (day_offset, interest, feedback), assignee in zip(
        LISTING_SHOWINGS, (daniel, linh, sean), strict=True
    ):
        showing = _add_showing(context, agent, LISTING_ADDRESS, context.get_instant(day_offset, 16))
        _complete_showing(showing, assignee, interest, feedback)

    showing = _add_showing(context, sean, "52 Garden Terrace", context.get_instant(-4, 17, 30))
    _complete_showing(showing, agent, ClientInterest.HIGH, "Stayed the full hour and measured the den.")

    showing = _add_showing(context, linh, "814 Juniper Lane", context.get_instant(-2, 11))
    _add_invitation(showing, agent, ShowingInvitationStatus.TAKEN)
    _complete_showing(showing, amina, ClientInterest.LOW, "Too close to the highway.")

    showing = _add_showing(context, daniel, "218 Orchard Street", context.get_instant(1, 15))
    showing.notes = "Second visit. They want a look at the basement and the garage."
    _offer_showing(showing, [agent, amina, linh])

    showing = _add_showing(context, agent, "1530 Summit Place", context.get_instant(2, 10))
    showing.notes = "First-time buyers. Please point out the new furnace."
    _offer_showing(showing, [amina, sean])
    _add_invitation(showing, daniel, ShowingInvitationStatus.DECLINED)

    showing = _add_showing(context, amina, "2209 Garfield Terrace", context.get_instant(3, 13))
    showing.notes = "They’re bringing a parent who can’t manage many stairs."
    _assign_showing(showing, agent)


def _add_showing(
    context: SeedContext, requester: User, address: str, window_start: datetime
) -> ShowingRequest:
    listing = fetch_listing(context.agent, MLS_NUMBERS_BY_ADDRESS[address])
    showing = ShowingRequest(
        brokerage_id=context.brokerage.id,
        requester_id=requester.id,
        office_id=context.office.id,
        transaction_id=context.transactions_by_address[address].id if requester is context.agent else None,
        address=address,
        city=listing.city,
        photo_listing_id=listing.id,
        timezone=context.office.timezone,
        window_start=window_start,
        window_end=window_start + timedelta(hours=1),
        window_start_on=window_start.date(),
        client_name="Jordan and Sam Reyes",
        client_phone="+19525550142",
        encrypted_access_notes=encrypt_secret(
            "Lockbox on the side door, code 4417. Please keep the cat inside."
        ),
        fee_cents=context.office.showing_fee_cents,
        batch_count=1,
    )
    return insert_record(showing)


def _add_invitation(showing: ShowingRequest, agent: User, status: ShowingInvitationStatus) -> None:
    invitation = ShowingInvitation(
        brokerage_id=showing.brokerage_id,
        showing_request_id=showing.id,
        agent_id=agent.id,
        status=status,
        batch_number=1,
        reply_by=min(get_now() + BATCH_TIMEOUT, showing.window_start),
    )
    insert_record(invitation)


def _offer_showing(showing: ShowingRequest, agents: list[User]) -> None:
    showing.status = ShowingStatus.OFFERED
    showing.routing_due_at = get_now() + BATCH_TIMEOUT
    for agent in agents:
        _add_invitation(showing, agent, ShowingInvitationStatus.PENDING)


def _assign_showing(showing: ShowingRequest, assignee: User) -> None:
    showing.status = ShowingStatus.ACCEPTED
    showing.assignee_id = assignee.id
    _add_invitation(showing, assignee, ShowingInvitationStatus.ACCEPTED)


def _complete_showing(
    showing: ShowingRequest, assignee: User, interest: ClientInterest, feedback: str
) -> None:
    _assign_showing(showing, assignee)
    showing.status = ShowingStatus.COMPLETED
    showing.completed_at = showing.window_end
    showing.client_interest = interest
    showing.feedback = feedback
