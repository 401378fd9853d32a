from uuid import UUID

from evenstep.fields import ApiModel


class AccountResponse(ApiModel):
    user_id: UUID
    email: str
