from datetime import UTC, datetime

from celery import shared_task
from sqlalchemy import delete

from evenstep.auth.models import SESSION_IDLE_LIFETIME, SignInCode, UserSession
from evenstep.database import db


@shared_task
def delete_expired_credentials() -> None:
    now = datetime.now(UTC)
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
    db.session.execute(
        delete(UserSession).where(UserSession.last_used_at <= now - SESSION_IDLE_LIFETIME)
    )
    db.session.commit()
