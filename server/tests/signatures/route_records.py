from tests.signatures.factories import SignatureRequestFactory, SignerFactory

OWNED_RECORDS = {
    "signature_request_id": lambda owner: SignatureRequestFactory(document__transaction__owner=owner).id,
    "signer_id": lambda owner: SignerFactory(request__document__transaction__owner=owner).id,
}
