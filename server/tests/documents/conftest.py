import pytest

from tests.files.contents import build_upload
from tests.transactions.factories import TransactionFactory


@pytest.fixture
def transaction(agent):
    return TransactionFactory(owner=agent, address="12 O'Hara Lane")


@pytest.fixture
def upload(client, transaction):
    def post_upload(*contents, name="Inspection report"):
        return client.post(
            f"/transactions/{transaction.id}/documents",
            query_string={"name": name},
            data=build_upload(*contents),
        )

    return post_upload
