from dev.identity_provider import oauth, saml
from dormer.sso.models import SsoProtocol


def build_connection_values(protocol: SsoProtocol, origin: str) -> dict[str, str]:
    """Return what an admin would enter for the provider at `origin`, named as in `SsoConnectionInput`."""
    if protocol == SsoProtocol.SAML:
        return {"metadata_url": f"{origin}{saml.blueprint.url_prefix}/metadata"}
    issuer_url = f"{origin}{oauth.blueprint.url_prefix}"
    client = {"client_id": oauth.CLIENT_ID, "client_secret": oauth.CLIENT_SECRET}
    if protocol == SsoProtocol.OIDC:
        return client | {"issuer_url": issuer_url}
    return client | {
        "authorization_url": f"{issuer_url}/authorize",
        "token_url": f"{issuer_url}/token",
        "userinfo_url": f"{issuer_url}/userinfo",
    }
