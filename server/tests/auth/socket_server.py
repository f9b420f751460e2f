"""Serves the API on a free loopback port, as a second process. Reads its settings from the environment."""

from werkzeug.serving import make_server

from dormer.production import create_production_app

if __name__ == "__main__":
    server = make_server("127.0.0.1", 0, create_production_app(), threaded=True)
    print(server.port, flush=True)
    server.serve_forever()
