"""Orders concurrent requests by the row locks that PostgreSQL reports."""

from sqlalchemy import text

from dormer.core.database import db

MAX_POLL_COUNT = 1000
BLOCKED_QUERY = text("SELECT count(*) FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))")


def wait_until_blocked(future):
    """Return once `future` has finished, or another connection waits for a lock of the current session."""
    for _ in range(MAX_POLL_COUNT):
        if future.done() or db.session.scalar(BLOCKED_QUERY):
            return
        db.session.execute(text("SELECT pg_sleep(0.01)"))
    raise TimeoutError(f"future is still running and not blocked after {MAX_POLL_COUNT} polls")
