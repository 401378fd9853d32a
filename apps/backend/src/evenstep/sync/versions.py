from uuid import UUID

from sqlalchemy import bindparam, func, update

from evenstep.account.errors import AccountDeletedError
from evenstep.account.models import User
from evenstep.database import db

INCREMENT_VERSION = (
    update(User)
    .where(User.id == bindparam("user_id"))
    .values(sync_version=User.sync_version + bindparam("count"))
    .returning(User.sync_version)
)


def reserve_versions(user_id: UUID, count: int) -> range:
    """Return the user's next `count` versions, locking the user's row until the commit.

    The lock makes versions commit in order, so no write can land behind an issued cursor.
    """
    parameters = {"user_id": user_id, "count": count}
    last_version = db.session.connection().scalar(INCREMENT_VERSION, parameters)
    if last_version is None:
        raise AccountDeletedError
    return range(last_version - count + 1, last_version + 1)


def reset_epochs() -> int:
    """Expire every cursor, and return the number of accounts."""
    statement = update(User).values(sync_epoch=func.gen_random_uuid())
    user_count = db.session.connection().execute(statement).rowcount
    db.session.commit()
    return user_count
