import factory

from dormer.files.signer_positions import SignerRole
from dormer.signatures.models import SignatureRequest, Signer, SigningMethod, SubjectType
from tests.documents.factories import TransactionDocumentFactory
from tests.factories import ModelFactory


class SignatureRequestFactory(ModelFactory):
    class Meta:
        model = SignatureRequest

    class Params:
        document = factory.SubFactory(TransactionDocumentFactory)

    brokerage_id = factory.SelfAttribute("document.brokerage_id")
    requester_id = factory.SelfAttribute("document.uploaded_by_id")
    transaction_id = factory.SelfAttribute("document.transaction_id")
    subject_type = SubjectType.DOCUMENT
    subject_id = factory.SelfAttribute("document.id")
    source_file = factory.SelfAttribute("document.file")
    title = factory.SelfAttribute("document.name")
    timezone = "America/Chicago"


class SignerFactory(ModelFactory):
    class Meta:
        model = Signer

    class Params:
        request = factory.SubFactory(SignatureRequestFactory)

    brokerage_id = factory.SelfAttribute("request.brokerage_id")
    request_id = factory.SelfAttribute("request.id")
    sort_order = 0
    role = SignerRole.BUYER
    name = "Jordan Reyes"
    method = SigningMethod.IN_PERSON
    position_values = factory.LazyFunction(list)
