from dormer.auth.passwords import hash_password
from dormer.auth.sessions import start_login_session
from dormer.core.database import db
from tests.factories import EmailDomainFactory, UserFactory

PASSWORD = "correct horse battery"


def create_member(**values):
    """Create a member who has a password, with their brokerage's email domain."""
    user = UserFactory(email="maya@northlake.example", password_hash=hash_password(PASSWORD), **values)
    EmailDomainFactory(brokerage_id=user.brokerage_id)
    return user


def start_login(user, device_name="Test phone"):
    tokens = start_login_session(user, device_name)
    db.session.commit()
    return tokens


def get_me(client, access_token):
    return client.get("/me", headers={"Authorization": f"Bearer {access_token}"})


def post_password(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def sign_in_with_code(client, email, code, password=PASSWORD):
    challenge_id = post_password(client, email, password).json["challengeId"]
    return client.post("/auth/mfa", json={"challengeId": challenge_id, "code": code})
