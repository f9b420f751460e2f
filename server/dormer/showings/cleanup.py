"""What happens to active requests when a member is deactivated or a transaction is deleted."""

from sqlalchemy import ColumnElement, or_

from dormer.core.clock import get_now
from dormer.showings.access import lock_showings, match_invited_showings
from dormer.showings.models import ACTIVE_STATUSES, ShowingRequest
from dormer.showings.service import cancel_request, decline_showing, withdraw_assignee
from dormer.transactions.models import Transaction
from dormer.users.models import User
from dormer.workflows.signals import transaction_deleted


def release_member_showings(user: User) -> None:
    """Cancel the deactivated member's requests, and pass on those that they accepted or were invited to."""
    is_requested = (ShowingRequest.requester_id == user.id) & _match_not_started()
    is_involved = or_(is_requested, match_invited_showings(user))
    for showing in lock_showings(is_involved & ShowingRequest.status.in_(ACTIVE_STATUSES)):
        if showing.requester_id == user.id:
            cancel_request(showing)
        elif showing.assignee_id == user.id:
            withdraw_assignee(showing, user)
        else:
            decline_showing(showing, user)


@transaction_deleted.connect
def cancel_transaction_showings(transaction: Transaction) -> None:
    is_active = ShowingRequest.status.in_(ACTIVE_STATUSES) & _match_not_started()
    for showing in lock_showings((ShowingRequest.transaction_id == transaction.id) & is_active):
        cancel_request(showing)


def _match_not_started() -> ColumnElement[bool]:
    """A showing that has started is left for its assignee to complete and be paid for."""
    return ShowingRequest.window_start > get_now()
