from contextlib import contextmanager
from threading import Thread

from werkzeug.serving import make_server

POLL_INTERVAL_SECONDS = 0.01


@contextmanager
def serve_on_loopback(wsgi_app):
    """Serve `wsgi_app` on a free port and yield its URL."""
    server = make_server("127.0.0.1", 0, wsgi_app, threaded=True)
    thread = Thread(target=server.serve_forever, args=[POLL_INTERVAL_SECONDS])
    thread.start()
    try:
        yield f"http://127.0.0.1:{server.server_port}"
    finally:
        server.shutdown()
        thread.join()
