from tests.deadlines.factories import DeadlineFactory

OWNED_RECORDS = {"deadline_id": lambda owner: DeadlineFactory(transaction__owner=owner).id}
