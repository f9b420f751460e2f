from datetime import UTC, datetime, timedelta

import factory

from dormer.core.clock import get_now
from dormer.showings.models import ShowingRequest
from tests.factories import ModelFactory, UserFactory

# 3:00 PM in Minneapolis, five hours after `FROZEN_NOW`.
WINDOW_START = datetime(2027, 1, 11, 21, 0, tzinfo=UTC)


class ActiveAgentFactory(UserFactory):
    last_signed_in_at = factory.LazyFunction(get_now)


class ShowingRequestFactory(ModelFactory):
    class Meta:
        model = ShowingRequest

    requester = factory.SubFactory(UserFactory)
    brokerage_id = factory.SelfAttribute("requester.brokerage_id")
    office_id = factory.SelfAttribute("requester.office_id")
    address = "77 Harbor Lane"
    timezone = "America/Chicago"
    window_start = WINDOW_START
    window_end = factory.LazyAttribute(lambda showing: showing.window_start + timedelta(hours=1))
    window_start_on = factory.LazyAttribute(lambda showing: showing.window_start.date())
    client_name = "Jordan Reyes"
    fee_cents = 50_00


class CompletedShowingFactory(ShowingRequestFactory):
    status = "completed"
    window_start = WINDOW_START - timedelta(days=3)
    completed_at = factory.SelfAttribute("window_end")
