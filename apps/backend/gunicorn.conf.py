"""Gunicorn reads this file from the working directory. Command-line options override it."""

import gc

from evenstep.sync.socket_limit import MAX_SOCKETS_PER_PROCESS

HTTP_THREAD_COUNT = 50

# An invalid environment then stops gunicorn, which would otherwise restart workers forever.
preload_app = True
workers = 2
threads = MAX_SOCKETS_PER_PROCESS + HTTP_THREAD_COUNT
# Longer than a proxy's idle timeout, so that the proxy never reuses a closed connection.
keepalive = 75
# Open sockets never finish, so a shutdown always waits this long.
graceful_timeout = 10
control_socket_disable = True


def post_worker_init(_worker: object) -> None:
    """Exclude the loaded modules from garbage collection, whose full passes pause requests."""
    gc.freeze()
