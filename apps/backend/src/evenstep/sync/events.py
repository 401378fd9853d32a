"""Tells connected devices to refresh, through Socket.IO over Redis. No event carries data."""

from collections.abc import Sequence
from uuid import UUID

from flask import Flask, current_app
from flask_socketio import SocketIO, join_room
from socketio import RedisManager
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from evenstep.auth.sessions import list_session_ids, verify_session_token
from evenstep.errors import DATABASE_OUTAGE_ERRORS, ApiError
from evenstep.settings import REDIS_TIMEOUTS
from evenstep.sync.socket_limit import SocketLimitMiddleware

REDIS_CHANNEL = "evenstep-events"


def init_events(app: Flask, redis_url: str) -> None:
    server = SocketIO(  # type: ignore[call-arg]  # The type stubs lack `transports`.
        app,
        async_mode="threading",
        # Without long polling, any process can serve any client: no sticky sessions.
        transports=["websocket"],
        message_queue=redis_url,
        channel=REDIS_CHANNEL,
        # Phones send arbitrary Origin headers, and no cookie authenticates a socket.
        cors_allowed_origins="*",
        # A client sends nothing but its token.
        max_http_buffer_size=4096,
    )
    server.on_event("connect", authenticate_socket)
    app.wsgi_app = SocketLimitMiddleware(app.wsgi_app)  # type: ignore[method-assign]
    # Publishing has its own connection, because the subscriber's must not have a read timeout.
    app.extensions["event_publisher"] = RedisManager(
        redis_url, channel=REDIS_CHANNEL, write_only=True, redis_options=REDIS_TIMEOUTS
    )


def subscribe_to_events(app: Flask) -> None:
    """Subscribe now. Socket.IO would wait for the first socket, which can then miss an event."""
    server = app.extensions["socketio"].server
    server.manager_initialized = True
    server.manager.initialize()


def authenticate_socket(auth: object) -> None:
    """Join the room of the session in `auth["token"]`, so that revoking it ends the events."""
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        session = verify_session_token(str(token))
    except ApiError as error:
        raise SocketRefusedError(error.body.code) from None
    except DATABASE_OUTAGE_ERRORS:
        raise SocketRefusedError("database_unavailable") from None
    join_room(str(session.id))


def notify_records_changed(user_id: UUID) -> None:
    """Prompt the user's devices to pull. Call it after the commit."""
    notify_sessions(list_session_ids(user_id))


def notify_entitlement_changed(user_id: UUID) -> None:
    """Prompt the user's devices to fetch the entitlement. Call it after the commit."""
    _emit_event("entitlement_changed", list_session_ids(user_id))


def notify_sessions(session_ids: Sequence[UUID]) -> None:
    """Prompt `session_ids` to pull."""
    _emit_event("records_changed", session_ids)


def _emit_event(event_name: str, session_ids: Sequence[UUID]) -> None:
    """A Redis failure is logged, not raised."""
    # Socket.IO broadcasts to everyone when no room is given.
    if session_ids:
        rooms = [str(session_id) for session_id in session_ids]
        current_app.extensions["event_publisher"].emit(event_name, (), room=rooms)
