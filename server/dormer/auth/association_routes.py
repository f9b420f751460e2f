"""The files that tell iOS and Android which app may use this host's passkeys."""

from flask import Response, jsonify

from dormer.core.api import ApiBlueprint, allow_anonymous
from dormer.core.settings import get_settings

blueprint = ApiBlueprint("app_association", __name__, url_prefix="/.well-known")


@blueprint.get("/apple-app-site-association")
@allow_anonymous
def get_apple_app_site_association() -> Response:
    return jsonify({"webcredentials": {"apps": get_settings().apple_app_ids}})


@blueprint.get("/assetlinks.json")
@allow_anonymous
def get_android_asset_links() -> Response:
    settings = get_settings()
    statement = {
        "relation": [
            "delegate_permission/common.handle_all_urls",
            "delegate_permission/common.get_login_creds",
        ],
        "target": {
            "namespace": "android_app",
            "package_name": settings.android_package_name,
            "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
        },
    }
    return jsonify([statement] if settings.android_package_name else [])
