from flask import Flask, g, request
from flask_limiter import Limiter

from dormer.core.settings import Settings, get_settings

REDIS_TIMEOUT_SECONDS = 1


def _get_caller_key() -> str:
    return f"user:{g.user.id}" if "user" in g else f"address:{request.remote_addr}"


limiter = Limiter(_get_caller_key, application_limits=[lambda: get_settings().request_rate_limit])


def get_sign_in_rate_limit() -> str:
    return get_settings().sign_in_rate_limit


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.config.update(
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS={
            "key_prefix": f"{settings.redis_key_prefix}:limits",
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
        },
        # While Redis is down, each process counts for itself.
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
    )
    limiter.init_app(app)
