from collections.abc import Iterable
from threading import BoundedSemaphore
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from evenstep.errors import ApiError, handle_api_error

MAX_SOCKETS_PER_PROCESS = 250


class SocketLimitMiddleware:
    """Caps open sockets, each of which holds a server thread, so that threads remain for HTTP."""

    def __init__(self, app: WSGIApplication) -> None:
        self.app = app
        self.semaphore = BoundedSemaphore(MAX_SOCKETS_PER_PROCESS)

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if not environ["PATH_INFO"].startswith("/socket.io"):
            return self.app(environ, start_response)
        if not self.semaphore.acquire(blocking=False):
            message = f"This process is at its limit of {MAX_SOCKETS_PER_PROCESS} sockets."
            response = handle_api_error(ApiError(503, "socket_limit_reached", message))
            return response(environ, start_response)
        try:
            return self.app(environ, start_response)
        finally:
            self.semaphore.release()
