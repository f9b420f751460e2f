"""Celery wiring. Pending work is a database row; a queued task only makes it start sooner."""

import functools
from collections.abc import Callable
from datetime import timedelta
from typing import Any, ParamSpec

import structlog
from celery import Celery, Task, shared_task
from flask import Flask
from kombu.exceptions import OperationalError

from dormer.core.database import commit_session, run_after_commit
from dormer.core.settings import Settings

BROKER_TIMEOUT_SECONDS = 2
TASK_TIME_LIMIT_SECONDS = 30 * 60

logger = structlog.get_logger()
P = ParamSpec("P")

_beat_schedule: dict[str, dict[str, Any]] = {}


def background_task(function: Callable[P, None]) -> "Task[P, None]":
    """Declare a task that commits once, when `function` returns. Its arguments are JSON values or UUIDs."""

    @functools.wraps(function)
    def run_and_commit(*args: P.args, **kwargs: P.kwargs) -> None:
        function(*args, **kwargs)
        commit_session()

    return shared_task(run_and_commit)


def periodic_task(interval: timedelta) -> Callable[[Callable[[], None]], "Task[[], None]"]:
    """Declare a `background_task` that the scheduler runs every `interval`."""

    def register_task(function: Callable[[], None]) -> "Task[[], None]":
        task_name = f"{function.__module__}.{function.__name__}"
        _beat_schedule[task_name] = {
            "task": task_name,
            "schedule": interval,
            "options": {"expires": interval.total_seconds()},
        }
        return background_task(function)

    return register_task


def enqueue_after_commit(task: "Task[P, None]", *args: P.args, **kwargs: P.kwargs) -> None:
    """Queue `task` after commit. If Redis is down, the domain's periodic task finds the row later."""

    def enqueue_task() -> None:
        try:
            task.delay(*args, **kwargs)
        except OperationalError:
            logger.warning("task_enqueue_failed", task_name=task.name)

    run_after_commit(enqueue_task)


def create_celery(app: Flask, settings: Settings) -> Celery:
    class AppContextTask(Task):  # type: ignore[type-arg]  # Task is generic only in its stubs
        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery: Celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=settings.redis_url,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
        },
        broker_connection_max_retries=None,
        task_publish_retry=False,
        task_ignore_result=True,
        task_time_limit=TASK_TIME_LIMIT_SECONDS,
        worker_prefetch_multiplier=1,
        worker_hijack_root_logger=False,
        beat_schedule=_beat_schedule,
    )
    celery.set_default()
    return celery
