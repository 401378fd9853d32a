from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from evenstep.auth.models import UserSession
from evenstep.database import acquire_advisory_lock, db
from evenstep.push.models import PushToken
from evenstep.push.schemas import PushTokenRequest


def save_registration(session_id: UUID, registration: PushTokenRequest) -> None:
    """Replace the session's registration, keeping the date of its last notification."""
    # Without this lock, a concurrent sign-out would make the insert violate its foreign key.
    if db.session.get(UserSession, session_id, with_for_update={"read": True}) is None:
        return
    acquire_advisory_lock(registration.token)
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
