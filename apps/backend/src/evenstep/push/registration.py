from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from evenstep.auth.models import UserSession
from evenstep.database import db
from evenstep.push.models import PushToken
from evenstep.push.schemas import PushTokenRequest


def save_registration(session_id: UUID, registration: PushTokenRequest) -> None:
    """Replace the session's registration, keeping the date of its last notification."""
    # Without this lock, a concurrent sign-out would make the insert violate its foreign key.
    if db.session.get(UserSession, session_id, with_for_update={"read": True}) is None:
        return
    token_hash = func.hashtextextended(registration.token, 0)
    db.session.execute(select(func.pg_advisory_xact_lock(token_hash)))
    # A device that signed out offline still has its token under the previous session.
    db.session.execute(
        delete(PushToken).where(
            PushToken.token == registration.token, PushToken.session_id != session_id
        )
    )
    values = registration.model_dump(by_alias=False)
    db.session.execute(
        insert(PushToken)
        .values(session_id=session_id, **values)
        .on_conflict_do_update(index_elements=[PushToken.session_id], set_=values)
    )
    db.session.commit()


def delete_registration(session_id: UUID) -> None:
    db.session.execute(delete(PushToken).filter_by(session_id=session_id))
    db.session.commit()
