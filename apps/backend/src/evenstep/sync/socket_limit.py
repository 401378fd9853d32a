"""Bounds the threads and the memory that sockets can take, authenticated or not."""

from collections.abc import Iterable
from socket import socket
from threading import BoundedSemaphore
from typing import Any
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from evenstep.errors import ApiError, handle_api_error

MAX_SOCKETS_PER_PROCESS = 250
# A token and two days of heartbeats. A client that reaches it reconnects.
MAX_RECEIVED_BYTES = 64 * 1024


class ReadLimitedSocket:
    """Reports end of input at the limit. Engine.IO buffers a whole message before it checks it."""

    def __init__(self, connection: socket) -> None:
        self.connection = connection
        self.remaining_bytes = MAX_RECEIVED_BYTES

    def recv(self, size: int) -> bytes:
        data = self.connection.recv(size)
        self.remaining_bytes -= len(data)
        return data if self.remaining_bytes >= 0 else b""

    def __getattr__(self, name: str) -> Any:
        return getattr(self.connection, name)


class SocketLimitMiddleware:
    """Caps open sockets, each of which holds a server thread, so that threads remain for HTTP."""

    def __init__(self, app: WSGIApplication) -> None:
        self.app = app
        self.semaphore = BoundedSemaphore(MAX_SOCKETS_PER_PROCESS)

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if not environ["PATH_INFO"].startswith("/socket.io"):
            return self.app(environ, start_response)

        # Compression would add zlib buffers to each socket and let input expand past the limit.
        environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        if "gunicorn.socket" in environ:
            environ["gunicorn.socket"] = ReadLimitedSocket(environ["gunicorn.socket"])

        if not self.semaphore.acquire(blocking=False):
            message = f"This process is at its limit of {MAX_SOCKETS_PER_PROCESS} sockets."
            response = handle_api_error(ApiError(503, "socket_limit_reached", message))
            return response(environ, start_response)
        try:
            return self.app(environ, start_response)
        finally:
            self.semaphore.release()
