import logging
import secrets
from datetime import UTC, datetime

import bcrypt
from sqlalchemy.dialects.postgresql import insert

from evenstep.auth.mailer import Mailer
from evenstep.auth.models import CODE_LIFETIME, SignInCode
from evenstep.database import db
from evenstep.errors import ApiError

MAX_FAILURES_PER_CODE = 5
BCRYPT_ROUNDS = 10

logger = logging.getLogger(__name__)


def issue_sign_in_code(email: str, mailer: Mailer) -> None:
    """Send a new code. It replaces the previous one only once the mail server has accepted it."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hash": bcrypt.hashpw(code.encode(), bcrypt.gensalt(BCRYPT_ROUNDS)).decode(),
        "expires_at": datetime.now(UTC) + CODE_LIFETIME,
        "failure_count": 0,
    }
    try:
        mailer.send_sign_in_code(email, code)
    except OSError as error:
        logger.error("Sign-in code not sent: %s", type(error).__name__)
        raise ApiError(503, "mail_unavailable", "The email could not be sent.") from None
    db.session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )
    db.session.commit()


def consume_sign_in_code(email: str, code: str) -> None:
    """Delete the stored code if `code` matches it, or raise 401. The caller commits a success."""
    # The row lock serializes concurrent attempts, so each one is counted.
    stored = db.session.get(SignInCode, email, with_for_update=True)
    if stored is None or stored.expires_at <= datetime.now(UTC):
        raise ApiError(401, "code_expired", "No unexpired code exists for this address.")

    if stored.failure_count < MAX_FAILURES_PER_CODE:
        if bcrypt.checkpw(code.encode(), stored.code_hash.encode()):
            db.session.delete(stored)
            return
        stored.failure_count += 1
        db.session.commit()

    if stored.failure_count < MAX_FAILURES_PER_CODE:
        raise ApiError(401, "invalid_code", "The code is incorrect.")
    raise ApiError(
        401, "code_voided", f"The code was voided after {MAX_FAILURES_PER_CODE} failed attempts."
    )
