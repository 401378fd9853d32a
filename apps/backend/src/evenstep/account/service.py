from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from evenstep.account.errors import AccountDeletedError
from evenstep.account.models import DeletedUser, User
from evenstep.auth.models import SignInCode
from evenstep.auth.sessions import list_session_ids
from evenstep.database import db
from evenstep.sync.events import notify_sessions


def get_or_create_user_id(email: str) -> UUID:
    db.session.execute(insert(User).values(email=email).on_conflict_do_nothing())
    return db.session.scalars(select(User.id).where(User.email == email)).one()


def get_email(user_id: UUID) -> str:
    email = db.session.scalar(select(User.email).where(User.id == user_id))
    if email is None:
        raise AccountDeletedError
    return email


def lock_user(user_id: UUID) -> None:
    """Lock the user's row until the commit, or raise 401 if it has been deleted."""
    query = select(User.id).where(User.id == user_id).with_for_update(key_share=True)
    if db.session.scalar(query) is None:
        raise AccountDeletedError


def delete_user(user_id: UUID) -> None:
    """Delete every row of the user. A periodic task then removes the unreferenced media files."""
    session_ids = list_session_ids(user_id)
    db.session.execute(delete(SignInCode).where(SignInCode.email == get_email(user_id)))
    db.session.execute(delete(User).where(User.id == user_id))
    db.session.execute(insert(DeletedUser).values(id=user_id).on_conflict_do_nothing())
    db.session.commit()
    notify_sessions(session_ids)
