import factory

from dormer.notifications.kinds import NotificationKind
from dormer.notifications.models import Notification
from tests.factories import ModelFactory, UserFactory


class NotificationFactory(ModelFactory):
    class Meta:
        model = Notification

    class Params:
        user = factory.SubFactory(UserFactory)

    brokerage_id = factory.SelfAttribute("user.brokerage_id")
    user_id = factory.SelfAttribute("user.id")
    kind = NotificationKind.DEADLINE_REMINDER
    title = "Inspection is due in 3 days"
    body = "4128 Linden Avenue"
