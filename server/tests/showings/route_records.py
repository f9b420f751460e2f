from tests.showings.factories import ShowingRequestFactory

OWNED_RECORDS = {"showing_request_id": lambda owner: ShowingRequestFactory(requester=owner).id}
