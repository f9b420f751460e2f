from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dormer.core.database import TenantRecord
from dormer.users.models import User


class SsoProtocol(StrEnum):
    OIDC = "oidc"
    OAUTH2 = "oauth2"
    SAML = "saml"


class SsoConnection(TenantRecord):
    """A brokerage's identity provider. `Brokerage.sso_enforced` says whether members use it."""

    __tablename__ = "sso_connections"
    __table_args__ = (UniqueConstraint("brokerage_id"),)

    protocol: Mapped[SsoProtocol]
    # OIDC and OAuth 2.
    client_id: Mapped[str | None]
    encrypted_client_secret: Mapped[str | None]
    # OIDC.
    issuer_url: Mapped[str | None]
    # OAuth 2.
    authorization_url: Mapped[str | None]
    token_url: Mapped[str | None]
    userinfo_url: Mapped[str | None]
    scope: Mapped[str | None]
    subject_field: Mapped[str | None]
    email_field: Mapped[str | None]
    # SAML: the address of the provider's metadata, or else the metadata itself.
    metadata_url: Mapped[str | None]
    metadata_xml: Mapped[str | None]

    # When an admin's test sign-in passed with the present settings.
    tested_at: Mapped[datetime | None]
    last_success_at: Mapped[datetime | None]
    last_error_at: Mapped[datetime | None]
    last_error: Mapped[str | None]

    @property
    def has_client_secret(self) -> bool:
        return self.encrypted_client_secret is not None


class SsoIdentity(TenantRecord):
    """Binds a member to the subject that a provider asserted at their first sign-in."""

    __tablename__ = "sso_identities"
    __table_args__ = (
        UniqueConstraint("brokerage_id", "issuer", "subject"),
        UniqueConstraint("user_id", "issuer"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    issuer: Mapped[str]
    subject: Mapped[str]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class SsoFlow(TenantRecord):
    """A visit to the provider. Its ID travels as `state` or `RelayState`, and is accepted back once."""

    __tablename__ = "sso_flows"

    app_redirect_uri: Mapped[str]
    # PKCE between the app and Dormer.
    app_code_challenge: Mapped[str]
    # PKCE between Dormer and the provider.
    provider_code_verifier: Mapped[str]
    # The OIDC nonce, or the ID of the SAML request.
    nonce: Mapped[str]
    # The admin who is testing the connection. Such a flow signs nobody in.
    tester_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    expires_at: Mapped[datetime] = mapped_column(index=True)


class SsoGrant(TenantRecord):
    """The one-time code that the app exchanges for tokens, so that no token travels in a link."""

    __tablename__ = "sso_grants"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    code_hash: Mapped[str] = mapped_column(unique=True)
    app_code_challenge: Mapped[str]
    expires_at: Mapped[datetime]
