"""A WebAuthn authenticator in software, which signs with a real P-256 key."""

import hashlib
import json
import os
import struct

from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from webauthn.helpers import bytes_to_base64url, encode_cbor

USER_PRESENT, USER_VERIFIED, HAS_CREDENTIAL = 0x01, 0x04, 0x40


class SoftwarePasskey:
    def __init__(self):
        self.private_key = ec.generate_private_key(ec.SECP256R1())
        self.credential_id = os.urandom(16)
        self.origin = "https://api.dormer.example"
        self.flags = USER_PRESENT | USER_VERIFIED
        self.sign_count = 0

    def register(self, client, name="Maya’s iPhone"):
        options = client.post("/auth/passkeys/options").json
        point = self.private_key.public_key().public_numbers()
        cose_key = {1: 2, 3: -7, -1: 1, -2: point.x.to_bytes(32), -3: point.y.to_bytes(32)}
        credential_data = bytes(16) + struct.pack(">H", 16) + self.credential_id + encode_cbor(cose_key)
        authenticator_data = self._build_header(options, self.flags | HAS_CREDENTIAL) + credential_data
        attestation_object = encode_cbor({"fmt": "none", "attStmt": {}, "authData": authenticator_data})
        attestation = {
            "challengeId": options["challengeId"],
            "name": name,
            "credentialId": bytes_to_base64url(self.credential_id),
            "clientDataJson": bytes_to_base64url(self._build_client_data("webauthn.create", options)),
            "attestationObject": bytes_to_base64url(attestation_object),
        }
        return client.post("/auth/passkeys", json=attestation)

    def create_assertion(self, client):
        options = client.post("/auth/passkey-challenges").json
        client_data = self._build_client_data("webauthn.get", options)
        authenticator_data = self._build_header(options, self.flags)
        signed_data = authenticator_data + hashlib.sha256(client_data).digest()
        return {
            "challengeId": options["challengeId"],
            "credentialId": bytes_to_base64url(self.credential_id),
            "clientDataJson": bytes_to_base64url(client_data),
            "authenticatorData": bytes_to_base64url(authenticator_data),
            "signature": bytes_to_base64url(self.private_key.sign(signed_data, ec.ECDSA(hashes.SHA256()))),
        }

    def sign_in(self, client):
        return client.post("/auth/passkey", json={"assertion": self.create_assertion(client)})

    def _build_header(self, options, flags):
        return hashlib.sha256(options["rpId"].encode()).digest() + struct.pack(">BI", flags, self.sign_count)

    def _build_client_data(self, ceremony, options):
        return json.dumps(
            {"type": ceremony, "challenge": options["challenge"], "origin": self.origin}
        ).encode()
