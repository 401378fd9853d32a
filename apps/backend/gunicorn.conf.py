"""Gunicorn reads this file from the working directory. Command-line options override it."""

import gc
import logging
from typing import Any

from evenstep.sync.events import subscribe_to_events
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


def post_worker_init(worker: Any) -> None:
    subscribe_to_events(worker.wsgi)
    # Excludes the loaded modules from garbage collection, whose full passes pause requests.
    gc.freeze()


def redact_request(record: logging.LogRecord) -> bool:
    """Truncate the messages that quote a URL or a header, which can hold a search or a token."""
    for prefix in ("Invalid request", "Error handling request"):
        if str(record.msg).startswith(prefix):
            record.msg, record.args = prefix, ()
    return True


logging.getLogger("gunicorn.error").addFilter(redact_request)
