import os

from dormer.auth.models import Passkey
from dormer.auth.tokens import TokenKind, decode_token
from dormer.core.database import db, insert_record
from tests.auth.helpers import start_login
from tests.factories import UserFactory
from tests.files.contents import make_image
from tests.files.factories import StoredFileFactory


def create_passkey(owner):
    passkey = Passkey(
        brokerage_id=owner.brokerage_id,
        user_id=owner.id,
        name="Phone",
        credential_id=os.urandom(16),
        public_key=b"",
        sign_count=0,
    )
    insert_record(passkey)
    db.session.commit()
    return passkey.id


def create_colleague_with_photo(member):
    photo = StoredFileFactory(
        brokerage_id=member.brokerage_id, content=make_image("JPEG"), mime_type="image/jpeg"
    )
    return UserFactory(office=member.office, photo_file_id=photo.id).id


OWNED_RECORDS = {
    "passkey_id": create_passkey,
    "login_session_id": lambda owner: (
        decode_token(TokenKind.ACCESS, start_login(owner).access_token).login_session_id
    ),
}
BROKERAGE_RECORDS = {"user_id": create_colleague_with_photo}
