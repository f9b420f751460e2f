from datetime import timedelta

from dormer.core.background import periodic_task
from dormer.core.clock import get_now
from dormer.showings.access import lock_showings
from dormer.showings.models import ShowingRequest
from dormer.showings.routing import advance_routing


@periodic_task(timedelta(minutes=1))
def route_due_showings() -> None:
    for showing in lock_showings(ShowingRequest.routing_due_at <= get_now(), skip_locked=True):
        advance_routing(showing)
