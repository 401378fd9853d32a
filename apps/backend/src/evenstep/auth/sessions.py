from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from functools import lru_cache
from typing import NamedTuple
from uuid import UUID

from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import bindparam, delete, select, update

from evenstep.account.errors import AccountDeletedError
from evenstep.account.models import DeletedUser, User
from evenstep.auth.models import SESSION_IDLE_LIFETIME, UserSession
from evenstep.database import db
from evenstep.errors import ApiError

# Recording every use would turn each read request into a write.
LAST_USED_RESOLUTION = timedelta(hours=1)


class ActiveSession(NamedTuple):
    """A verified session, with the sync state that lets an empty pull skip the record tables."""

    id: UUID
    user_id: UUID
    last_used_at: datetime
    sync_epoch: UUID
    sync_version: int


SELECT_ACTIVE_SESSION = (
    select(UserSession.id, User.id, UserSession.last_used_at, User.sync_epoch, User.sync_version)
    .join_from(UserSession, User)
    .where(UserSession.id == bindparam("id"), UserSession.last_used_at > bindparam("cutoff"))
)
SELECT_SESSION_IDS = select(UserSession.id).where(UserSession.user_id == bindparam("user_id"))


def create_session_token(user_id: UUID) -> str:
    """Commit a new session for `user_id` and return its token."""
    session = UserSession(user_id=user_id, last_used_at=datetime.now(UTC))
    db.session.add(session)
    db.session.commit()
    token: str = create_access_token(
        str(user_id), expires_delta=False, additional_claims={"sid": str(session.id)}
    )
    return token


@lru_cache(maxsize=4096)
def decode_session_token(token: str) -> tuple[UUID, UUID]:
    """Return the session id and user id. Only this signature check is cached, never the row."""
    try:
        claims = decode_token(token)
    except (PyJWTError, JWTExtendedException, UnicodeEncodeError):
        raise ApiError(401, "unauthorized", "The session token is missing or invalid.") from None
    return UUID(claims["sid"]), UUID(claims["sub"])


def verify_session_token(token: str) -> ActiveSession:
    """Return the session that `token` names and record its use, or raise 401."""
    session_id, user_id = decode_session_token(token)
    now = datetime.now(UTC)
    parameters = {"id": session_id, "cutoff": now - SESSION_IDLE_LIFETIME}
    row = db.session.connection().execute(SELECT_ACTIVE_SESSION, parameters).first()
    if row is None:
        if db.session.get(DeletedUser, user_id):
            raise AccountDeletedError
        raise ApiError(401, "session_expired", "The session has expired or was revoked.")

    session = ActiveSession(*row)
    if now - session.last_used_at > LAST_USED_RESOLUTION:
        db.session.execute(update(UserSession).filter_by(id=session.id).values(last_used_at=now))
        db.session.commit()
    return session


def list_session_ids(user_id: UUID) -> Sequence[UUID]:
    return db.session.connection().scalars(SELECT_SESSION_IDS, {"user_id": user_id}).all()


def revoke_sessions(session_ids: Sequence[UUID]) -> None:
    db.session.execute(delete(UserSession).where(UserSession.id.in_(session_ids)))
    db.session.commit()
