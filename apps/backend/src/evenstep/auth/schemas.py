from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, BeforeValidator, Field

from evenstep.fields import ApiModel, Sanitized


def normalize_email(value: str) -> str:
    """Return the lowercase ASCII form, which every SMTP server accepts."""
    address = validate_email(value.strip(), allow_smtputf8=False, check_deliverability=False)
    return f"{address.local_part}@{address.ascii_domain}".lower()


def remove_whitespace(value: object) -> object:
    return "".join(value.split()) if isinstance(value, str) else value


Email = Annotated[
    str,
    Field(max_length=254, json_schema_extra={"format": "email"}),
    Sanitized,
    AfterValidator(normalize_email),
]


class CodeRequest(ApiModel):
    email: Email


class SessionRequest(CodeRequest):
    code: Annotated[str, Field(pattern=r"^[0-9]{6}$"), BeforeValidator(remove_whitespace)]


class SessionResponse(ApiModel):
    token: str
    user_id: UUID
