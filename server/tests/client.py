from datetime import timedelta

from flask.testing import FlaskClient

from dormer.auth.models import LoginSession
from dormer.auth.tokens import TokenClaims, TokenKind, encode_token
from dormer.core.clock import get_now
from dormer.core.database import db

LOGIN_LIFETIME = timedelta(days=3650)


class ApiClient(FlaskClient):
    """Runs each request in its own app context, so that it shares no session with the test."""

    def __init__(self, app, user=None):
        super().__init__(app, app.response_class)
        if user is not None:
            login_session = LoginSession(
                brokerage_id=user.brokerage_id, user_id=user.id, expires_at=get_now() + LOGIN_LIFETIME
            )
            db.session.add(login_session)
            db.session.commit()
            access_token = encode_token(TokenKind.ACCESS, TokenClaims(login_session.id), LOGIN_LIFETIME)
            self.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {access_token}"

    def open(self, *args, **kwargs):
        with self.application.app_context():
            return super().open(*args, **kwargs)
