"""One JSON line per request and per event, on standard output."""

import logging
import sys
import time

import structlog
from flask import Flask, Response, g, request

logger = structlog.get_logger()


def configure_logging() -> None:
    common_processors: list[structlog.typing.Processor] = [
        structlog.stdlib.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.format_exc_info,
    ]
    structlog.configure(
        processors=[*common_processors, structlog.processors.JSONRenderer()], cache_logger_on_first_use=True
    )
    library_handler = logging.StreamHandler(sys.stdout)
    library_handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=structlog.processors.JSONRenderer(), foreign_pre_chain=common_processors
        )
    )
    logging.basicConfig(level=logging.WARNING, handlers=[library_handler])


def register_request_logging(app: Flask) -> None:
    @app.before_request
    def record_start_time() -> None:
        g.request_start_time = time.perf_counter()

    @app.after_request
    def log_request(response: Response) -> Response:
        logger.info(
            "request",
            method=request.method,
            # The route's pattern and not its path, which can hold a token.
            route=request.url_rule.rule if request.url_rule else None,
            status=response.status_code,
            duration_ms=round((time.perf_counter() - g.request_start_time) * 1000, 1),
            user_id=g.get("user_id"),
        )
        return response
