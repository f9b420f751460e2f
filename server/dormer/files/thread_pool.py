"""Runs image and PDF work on a native thread, so that a gevent process keeps serving other requests."""

from collections.abc import Callable
from functools import cache
from typing import ParamSpec, TypeVar

from gevent.hub import Hub, get_hub
from gevent.threadpool import ThreadPool
from gevent.util import wrap_errors

# One thread, because WeasyPrint's fonts are not thread-safe. More API processes render more at once.
THREAD_COUNT = 1

P = ParamSpec("P")
T = TypeVar("T")


@cache
def _get_thread_pool(hub: Hub) -> ThreadPool:
    return ThreadPool(THREAD_COUNT, hub=hub)


def run_in_thread(function: Callable[P, T], *args: P.args, **kwargs: P.kwargs) -> T:
    """Return the result of `function`, which must use neither the database nor the Flask context."""
    # Without `wrap_errors`, gevent also prints every exception, such as each refused upload.
    result: T | Exception = _get_thread_pool(get_hub()).apply(wrap_errors(Exception, function), args, kwargs)
    if isinstance(result, Exception):
        raise result
    return result
